import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/lists/ListRow';
import { OptionSheet } from '@/components/common/overlays/OptionSheet';
import { useWorkspace } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { appearanceSchema } from '@/domain/collections/organisation';
import { updatePreferences } from '@/domain/commands/profile/updatePreferences';

const APPEARANCE_ICONS = { system: 'phone-portrait', light: 'sunny', dark: 'moon' } as const;

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { preferences } = useWorkspace();
  const savePreferences = useCommand(updatePreferences);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon="contrast"
        title={t('appearance.title')}
        subtitle={t(`appearance.${preferences.appearance}`)}
        hasChevron
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('appearance.title')}
        options={appearanceSchema.options.map((value) => ({
          value,
          label: t(`appearance.${value}`),
          icon: APPEARANCE_ICONS[value],
        }))}
        value={preferences.appearance}
        onChange={(appearance) => savePreferences({ appearance })}
      />
    </>
  );
}
