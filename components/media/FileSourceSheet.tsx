import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '@/components/common/overlays/ActionSheet';
import type { FilePicker } from './useFilePicker';

interface FileSourceSheetProps {
  picker: FilePicker;
  title: string;
  /** Listed after the file sources. */
  extraActions?: SheetAction[];
  isVisible: boolean;
  onClose(): void;
}

export function FileSourceSheet({
  picker,
  extraActions = [],
  ...sheetProps
}: FileSourceSheetProps): ReactElement {
  const { t } = useTranslation('media');
  const actions = picker.options.map<SheetAction>(({ source, icon, tone }) => ({
    label: t(`sources.${source}.label`),
    subtitle: t(`sources.${source}.hint`),
    icon,
    tone,
    onPress: () => picker.pickFiles(source),
  }));
  actions.push(...extraActions);
  if (picker.permissionNotice) {
    actions.push({
      label: picker.permissionNotice,
      subtitle: t('permissions.hint'),
      icon: 'settings-outline',
      tone: 'neutral',
      onPress: picker.openSettings,
    });
  }
  return <ActionSheet {...sheetProps} actions={actions} />;
}
