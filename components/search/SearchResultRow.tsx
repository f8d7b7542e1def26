import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { TextSpan } from '@/components/common/TextSpan';
import { ListRow } from '@/components/common/lists/ListRow';
import { useFormatters } from '@/components/session/useFormatters';
import {
  createMatchExcerpt,
  parseSearchTerms,
  splitByMatches,
  type MatchSegment,
} from '@/domain/searchMatches';
import type { SearchResult } from '@/services/search/search.queries';
import { describeResult } from './describeResult';

interface SearchResultRowProps {
  result: SearchResult;
  /** The text that was searched for. */
  query: string;
}

export const SearchResultRow = memo(function SearchResultRow({
  result,
  query,
}: SearchResultRowProps): ReactElement {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const terms = parseSearchTerms(query);
  const { title, context, body, time, icon, tone, openAction } = describeResult(
    result,
    terms,
    formatters,
  );

  function openResult(): void {
    Keyboard.dismiss();
    navigation.dispatch(openAction);
  }

  return (
    <ListRow
      testID="search-result"
      icon={icon}
      tone={tone}
      leading={<Avatar name={title} />}
      title={renderSegments(splitByMatches(title, terms))}
      subtitle={context}
      subtitleLineCount={1}
      trailing={
        !!time && (
          <AppText variant="caption" color="textSecondary" className="mt-0.5 self-start">
            {time}
          </AppText>
        )
      }
      hasChevron={!time}
      onPress={openResult}
    >
      {!!body && (
        <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
          {renderSegments(createMatchExcerpt(body, terms))}
        </AppText>
      )}
    </ListRow>
  );
});

function renderSegments(segments: MatchSegment[]): ReactNode {
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <TextSpan key={index} color="accent" weight="semibold" className="bg-accent-subtle">
        {text}
      </TextSpan>
    ) : (
      text
    ),
  );
}
