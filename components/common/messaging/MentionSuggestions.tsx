import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import type { MentionCandidate } from './mentionQuery';

interface MentionSuggestionsProps {
  suggestions: readonly MentionCandidate[];
  onSelect: (candidate: MentionCandidate) => void;
}

export function MentionSuggestions({
  suggestions,
  onSelect,
}: MentionSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  if (suggestions.length === 0) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="always" className="max-h-[140px] border-b border-border">
      <RowGroup variant="plain" className="px-4">
        {suggestions.map((candidate) => (
          <ListRow
            key={candidate.id}
            aria-label={t('composer.tagPerson', { name: candidate.name })}
            title={candidate.name}
            titleLineCount={1}
            leading={<Avatar name={candidate.name} size={36} />}
            trailing={
              <AppText variant="footnote" weight="medium" color="textSecondary">
                {t('composer.tapToTag')}
              </AppText>
            }
            onPress={() => onSelect(candidate)}
          />
        ))}
      </RowGroup>
    </ScrollView>
  );
}
