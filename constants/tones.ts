import type { ColorName } from './colors';

/** The foreground and background colour tokens of each semantic tone. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentSubtle' },
  success: { foreground: 'success', background: 'successSubtle' },
  warning: { foreground: 'warning', background: 'warningSubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
  info: { foreground: 'info', background: 'infoSubtle' },
  assistant: { foreground: 'assistant', background: 'assistantSubtle' },
  /** Translucent, for a control on a gradient. */
  header: { foreground: 'onPrimary', background: 'headerControl' },
  /** Opaque, for an emphasized element on a gradient. */
  selected: { foreground: 'onSelected', background: 'selected' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
