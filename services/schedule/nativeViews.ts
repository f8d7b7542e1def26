import type { ComponentType, ReactElement } from 'react';
import type { Position } from '@/domain/visits/locations';

export interface MapMarker {
  id: string;
  position: Position;
  /** Centred on `position`. */
  content: ReactElement;
}

export interface MapLine {
  id: string;
  path: Position[];
  color: string;
}

/** The map fills its parent and frames `markers`, of which there is at least one. */
export interface RouteMapProps {
  markers: MapMarker[];
  lines: MapLine[];
  isDark: boolean;
}

/** Only the local date or the local time of `value` has meaning, depending on `mode`. */
export interface PickerOptions {
  mode: 'date' | 'time';
  value: Date;
}

export interface InlinePickerProps extends PickerOptions {
  isDark: boolean;
  accentColor: string;
  onChange(value: Date): void;
}

/** iOS draws its picker inside the app's sheet; Android presents a dialog of its own. */
export type DateTimePicker =
  | { kind: 'inline'; InlinePicker: ComponentType<InlinePickerProps> }
  | {
      kind: 'dialog';
      /** Resolves with null when the user dismisses the dialog. */
      openDialog(options: PickerOptions): Promise<Date | null>;
    };

/** The views that need native code. An entry file injects them. */
export interface NativeViews {
  /** Null when no Mapbox access token is configured. */
  RouteMap: ComponentType<RouteMapProps> | null;
  dateTimePicker: DateTimePicker;
}
