import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TimeInStageBadge } from '@/components/board/TimeInStageBadge';
import { MoveCardSheet } from '@/components/board/moves/MoveCardSheet';
import { useContactActions } from '@/components/board/useContactActions';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { DropdownPill } from '@/components/common/controls/DropdownPill';
import { SyncBadge } from '@/components/session/SyncBadge';
import { useMemberNames } from '@/components/session/useMemberNames';
import type { CardDetails } from '@/services/board/card.queries';

/** The stage picker, the contact buttons, and the card's progress and owner. */
export function CardControls({ card }: { card: CardDetails }): ReactElement {
  const { t } = useTranslation('board');
  const { getDisplayName } = useMemberNames();
  const { actions, disabledReason } = useContactActions(card);
  const [isMoving, setIsMoving] = useState(false);
  return (
    <View className="gap-2 px-1">
      <View className="-mx-1 flex-row items-center gap-1.5">
        <View className="flex-1 items-start">
          <DropdownPill
            label={card.stage.name}
            aria-label={t('card.stage', { stage: card.stage.name })}
            tone="selected"
            onPress={() => setIsMoving(true)}
          />
        </View>
        {actions.map((action) => (
          <IconButton key={action.icon} {...action} tone="header" iconSize={19} />
        ))}
      </View>
      {disabledReason !== null && (
        <AppText variant="footnote" color="onPrimary">
          {disabledReason}
        </AppText>
      )}
      <StageProgress card={card} />
      <View className="flex-row items-center justify-between gap-2">
        <AppText
          variant="footnote"
          weight="medium"
          color="onPrimary"
          numberOfLines={1}
          className="flex-1"
        >
          {t('card.owner', { name: getDisplayName(card.owner_id) })}
        </AppText>
        <TimeInStageBadge card={card} tone="header" />
      </View>
      <SyncBadge isOnHeader />
      <MoveCardSheet
        card={isMoving ? card : null}
        stages={card.board.stages}
        onClose={() => setIsMoving(false)}
      />
    </View>
  );
}

/** One segment for each stage that is not `lost`. A lost card fills none. */
function StageProgress({ card }: { card: CardDetails }): ReactElement {
  const stages = card.board.stages.filter((stage) => stage.kind !== 'lost');
  const currentIndex = stages.findIndex((stage) => stage.id === card.stage_id);
  return (
    <View aria-hidden className="flex-row gap-1">
      {stages.map((stage, index) => (
        <View
          key={stage.id}
          className={`h-1 flex-1 rounded-pill ${index <= currentIndex ? 'bg-on-primary' : 'bg-on-primary-muted'}`}
        />
      ))}
    </View>
  );
}
