import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '@/constants/layout';
import { PlainHeader } from './PlainHeader';
import { Screen, type ScreenProps } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { SetKeyboardClearanceContext } from './useKeyboardClearance';

const FIELD_GAP = 14;

/** Space below the caret that keeps the rest of the field and its error message visible. */
const CARET_CLEARANCE = 48;

interface FormScreenProps extends ScreenProps {
  /** Title of the default header, which has a close button. */
  title?: string;
  /** Replaces the default header. */
  header?: ReactNode;
  /** Buttons, docked above the keyboard. */
  footer?: ReactNode;
  footerHint?: string;
}

export function FormScreen({
  title,
  header = <PlainHeader title={title} />,
  footer,
  footerHint,
  background = 'surface',
  testID,
  children,
}: FormScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [extraClearance, setExtraClearance] = useState(0);
  // The keyboard covers the footer's safe-area padding.
  const dockedFooterHeight = footer ? Math.max(footerHeight - bottom, 0) : 0;
  return (
    <Screen background={background} testID={testID}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={dockedFooterHeight + CARET_CLEARANCE + extraClearance}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={{ flex: 1 }}
        contentContainerStyle={{
          gap: FIELD_GAP,
          padding: SCREEN_PADDING,
          paddingBottom: SCREEN_PADDING + (footer ? 0 : bottom),
        }}
      >
        <SetKeyboardClearanceContext value={setExtraClearance}>
          {children}
        </SetKeyboardClearanceContext>
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <ScreenFooter hint={footerHint}>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
