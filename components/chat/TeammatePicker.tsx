import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { SearchField } from '@/components/common/forms/SearchField';
import { CheckRow } from '@/components/common/lists/CheckRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import type { User } from '@/domain/documents';
import { normalizeSearchText } from '@/domain/search';

const MIN_SEARCHABLE_COUNT = 7;

interface TeammatePickerProps {
  teammates: User[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function TeammatePicker({
  teammates,
  selectedIds,
  onChange,
}: TeammatePickerProps): ReactElement {
  const { t } = useTranslation('chat');
  const [searchText, setSearchText] = useState('');
  const query = normalizeSearchText(searchText.trim());
  const matches = teammates.filter(({ name }) => normalizeSearchText(name).includes(query));
  return (
    <>
      {teammates.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('new.search')}
        />
      )}
      <RowGroup variant="plain">
        {matches.map(({ id, name, email }) => (
          <CheckRow
            key={id}
            title={name}
            subtitle={email}
            leading={<Avatar name={name} />}
            isChecked={selectedIds.includes(id)}
            onChange={(isChecked) =>
              onChange(
                isChecked
                  ? [...selectedIds, id]
                  : selectedIds.filter((selectedId) => selectedId !== id),
              )
            }
          />
        ))}
      </RowGroup>
      {matches.length === 0 && (
        <AppText color="textSecondary" className="py-4 text-center">
          {t('new.noMatch', { text: searchText.trim() })}
        </AppText>
      )}
    </>
  );
}
