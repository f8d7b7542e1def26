import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/common/controls/SegmentedControl';
import { SearchField } from '@/components/common/forms/SearchField';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { KeyboardSpacer } from '@/components/common/layout/KeyboardSpacer';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { SEARCH_GROUPS } from '@/services/search/search.queries';
import { SearchResultList } from './SearchResultList';
import { useSearch } from './useSearch';

const QUERY_MAX_LENGTH = 200;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation('search');
  const [text, setText] = useState('');
  const { group, response, isError, selectGroup, loadMore, retry } = useSearch(text);
  const groupOptions = [null, ...SEARCH_GROUPS].map((value) => ({
    value,
    label: t(`groups.${value ?? 'all'}`),
  }));

  function renderContent(): ReactElement {
    if (text.trim() === '') {
      return (
        <ScreenScrollView>
          <EmptyState
            isCompact
            illustration="search"
            title={t('intro.title')}
            message={t('intro.message')}
          />
        </ScreenScrollView>
      );
    }
    if (isError) return <ErrorState isCompact onRetry={retry} />;
    if (!response) return <ListSkeleton />;
    return (
      <SearchResultList response={response} onSelectGroup={selectGroup} onEndReached={loadMore} />
    );
  }

  return (
    <Screen>
      <GradientHeader
        titleContent={
          <SearchField
            isOnHeader
            autoFocus
            maxLength={QUERY_MAX_LENGTH}
            placeholder={t('placeholder')}
            value={text}
            onChangeText={setText}
          />
        }
      >
        <SegmentedControl options={groupOptions} value={group} onChange={selectGroup} />
      </GradientHeader>
      {renderContent()}
      <KeyboardSpacer hasSafeArea={false} />
    </Screen>
  );
}
