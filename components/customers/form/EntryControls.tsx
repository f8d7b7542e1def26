import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Badge } from '@/components/common/indicators/Badge';

interface EntryControlsProps {
  /** The label of the field that the controls are in. */
  label: string;
  isPrimary: boolean;
  onMakePrimary: () => void;
  onRemove: () => void;
}

/** Promotes or removes one of several numbers or addresses. */
export function EntryControls({
  label,
  isPrimary,
  onMakePrimary,
  onRemove,
}: EntryControlsProps): ReactElement {
  const { t } = useTranslation('customers');
  return (
    <View className="-my-2 -mr-3 flex-row items-center">
      {isPrimary ? (
        <Badge tone="accent" label={t('form.main')} />
      ) : (
        <IconButton
          variant="text"
          icon="star-outline"
          label={t('form.makeEntryMain', { label })}
          onPress={onMakePrimary}
        />
      )}
      <IconButton
        variant="text"
        icon="close"
        label={t('form.removeEntry', { label })}
        onPress={onRemove}
      />
    </View>
  );
}

export function AddEntryButton(props: { label: string; onPress: () => void }): ReactElement {
  return (
    <Button {...props} variant="text" size="compact" icon="add" className="-my-2.5 self-start" />
  );
}
