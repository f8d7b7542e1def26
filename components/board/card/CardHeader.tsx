import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { formatCustomerAndValue } from '@/components/board/cardText';
import { IconButton } from '@/components/common/IconButton';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { useFormatters } from '@/components/session/useFormatters';
import type { CardDetails } from '@/services/board/card.queries';
import { CardActionSheet } from './CardActionSheet';
import { CardControls } from './CardControls';
import { CardHeading } from './CardHeading';

const MIN_WINDOW_HEIGHT_FOR_HEADING = 700;

/** The title moves into the bar in a short window. While the keyboard is open, only the bar remains. */
export function CardHeader({ card }: { card: CardDetails }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasHeading = !isKeyboardVisible && height / fontScale >= MIN_WINDOW_HEIGHT_FOR_HEADING;
  return (
    <>
      <GradientHeader
        title={hasHeading ? card.board.name : card.title}
        subtitle={hasHeading ? undefined : formatCustomerAndValue(card, formatters)}
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('actions.more')}
            tone="header"
            onPress={() => setIsSheetVisible(true)}
          />
        }
      >
        {hasHeading && <CardHeading card={card} />}
        {!isKeyboardVisible && <CardControls card={card} />}
      </GradientHeader>
      <CardActionSheet
        card={card}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
