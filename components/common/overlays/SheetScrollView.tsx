import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import {
  ScrollView,
  TextInput,
  View,
  type ScrollViewInstance,
  type ViewInstance,
} from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Space above the focused input that keeps its label visible. */
const LABEL_CLEARANCE = 36;

/** The keyboard shrinks a tall sheet, so this scrolls the focused input back into view. */
export function SheetScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const content = contentRef.current;
      const input = TextInput.State.currentlyFocusedInput();
      if (!content || !input || !content.contains(input)) return;
      input.measureLayout(content, (_x, y) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(y - LABEL_CLEARANCE, 0) });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} className="gap-3 px-5 pb-3 pt-2">
        {children}
      </View>
    </ScrollView>
  );
}
