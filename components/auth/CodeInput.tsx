import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { AppTextInput } from '@/components/common/forms/AppTextInput';
import { SIGN_IN_CODE_LENGTH } from '@/domain/requests/auth';
import { parseCodeInput } from './parseCodeInput';

const styles = StyleSheet.create({
  // iOS offers neither paste nor autofill on a fully transparent input.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
});

interface CodeInputProps {
  label: string;
  code: string;
  isInvalid: boolean;
  onChangeCode(code: string): void;
}

/** One text input, for paste and one-time-code autofill, laid over a box for each digit. */
export function CodeInput({ label, code, isInvalid, onChangeCode }: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const idleBorder = isInvalid ? 'border border-danger' : 'border border-border-strong';
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => {
          const isCurrent = isFocused && index === code.length;
          return (
            <View
              key={index}
              className={`min-h-[60px] flex-1 items-center justify-center rounded-input ${isCurrent ? 'border-2 border-primary' : idleBorder}`}
            >
              {isCurrent ? (
                <View className="h-6 w-0.5 bg-primary" />
              ) : (
                <AppText variant="titleLarge">{code[index]}</AppText>
              )}
            </View>
          );
        })}
      </View>
      <AppTextInput
        aria-label={label}
        value={code}
        onChangeText={(text) => onChangeCode(parseCodeInput(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}
