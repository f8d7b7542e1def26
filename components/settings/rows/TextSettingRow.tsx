import { useState, type ReactElement } from 'react';
import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/lists/ListRow';
import type { Tone } from '@/constants/tones';
import { TextSettingSheet, type TextSettingProps } from './TextSettingSheet';

interface TextSettingRowProps<Value> extends TextSettingProps<Value> {
  icon: IconName;
  tone?: Tone;
  /** The row's subtitle while `text` is empty. */
  emptyText?: string;
}

/** A row that shows a text setting, and edits it in a sheet. */
export function TextSettingRow<Value>({
  icon,
  tone,
  emptyText,
  ...settingProps
}: TextSettingRowProps<Value>): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={settingProps.title}
        subtitle={settingProps.text || emptyText}
        hasChevron
        onPress={() => setIsEditing(true)}
      />
      <TextSettingSheet
        {...settingProps}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
