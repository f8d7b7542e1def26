import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatLabelWithValue } from '@/components/common/accessibleLabels';
import { DropdownPill } from '@/components/common/controls/DropdownPill';
import { OptionSheet } from '@/components/common/overlays/OptionSheet';
import { useWorkspace } from '@/components/session/contexts';

interface OwnerFilterPillProps {
  /** The user's own id, or null for everyone's cards. */
  ownerId: string | null;
  onChange: (ownerId: string | null) => void;
}

export function OwnerFilterPill({ ownerId, onChange }: OwnerFilterPillProps): ReactElement {
  const { t } = useTranslation('board');
  const { user } = useWorkspace();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t(ownerId ? 'filter.mine' : 'filter.all');
  return (
    <>
      <DropdownPill
        label={label}
        aria-label={formatLabelWithValue(t('filter.show'), label)}
        tone={ownerId ? 'selected' : 'header'}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('filter.show')}
        options={[
          { value: null, label: t('filter.allCards'), icon: 'people', tone: 'info' },
          { value: user.id, label: t('filter.myCards'), icon: 'person' },
        ]}
        value={ownerId}
        onChange={onChange}
      />
    </>
  );
}
