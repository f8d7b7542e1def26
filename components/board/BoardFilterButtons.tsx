import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import type { CardFilter } from '@/services/board/cardRows';
import { OwnerFilterPill } from './OwnerFilterPill';

interface BoardFilterButtonsProps {
  filter: CardFilter;
  onChange: (filter: CardFilter) => void;
}

export const BoardFilterButtons = memo(function BoardFilterButtons({
  filter,
  onChange,
}: BoardFilterButtonsProps): ReactElement {
  const { t } = useTranslation('board');
  const isSearching = filter.text !== undefined;
  return (
    <>
      <OwnerFilterPill
        ownerId={filter.ownerId ?? null}
        onChange={(ownerId) => onChange({ ...filter, ownerId })}
      />
      <IconButton
        icon={isSearching ? 'close' : 'search'}
        label={t(isSearching ? 'filter.closeSearch' : 'filter.search')}
        tone="header"
        onPress={() => onChange({ ...filter, text: isSearching ? undefined : '' })}
      />
    </>
  );
});
