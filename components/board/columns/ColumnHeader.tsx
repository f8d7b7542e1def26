import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COLUMN_HEADER_HEIGHT } from '@/components/board/drag/columnLayout';
import { getStageAppearance } from '@/components/board/stageAppearance';
import { AppText } from '@/components/common/AppText';
import { useColors } from '@/components/common/theme/useColors';
import { useFormatters } from '@/components/session/useFormatters';
import { TONES } from '@/constants/tones';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { StageColumn } from '@/services/board/board.queries';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

export function ColumnHeader({ column }: { column: StageColumn }): ReactElement {
  const { t } = useTranslation('board');
  const colors = useColors();
  const { stage, cardCount } = column;
  const value = useFormatters().formatMoney(column.valueCents);
  const dotColor = colors[TONES[getStageAppearance(stage).tone].foreground];
  return (
    <View
      accessible
      role="heading"
      aria-label={t('board.columnSummary', { stage: stage.name, count: cardCount, value })}
      className="flex-row items-center gap-2 px-4"
      style={{ height: COLUMN_HEADER_HEIGHT }}
    >
      <View className="h-2.5 w-2.5 rounded-pill" style={{ backgroundColor: dotColor }} />
      <AppText {...TEXT_PROPS} variant="label" className="shrink">
        {stage.name}
      </AppText>
      <View className="min-w-6 items-center rounded-pill bg-surface px-1.5 py-1">
        <AppText {...TEXT_PROPS} variant="caption" weight="bold">
          {cardCount}
        </AppText>
      </View>
      <View className="ml-auto">
        <AppText {...TEXT_PROPS} variant="subhead" weight="semibold" color="textSecondary">
          {value}
        </AppText>
      </View>
    </View>
  );
}
