import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputInstance } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { IconButton } from '@/components/common/IconButton';
import { ComposerInput } from './ComposerInput';
import { LengthCounter } from './LengthCounter';
import type { MentionCandidate } from './mentionQuery';
import { MentionSuggestions } from './MentionSuggestions';
import { useMentionInput } from './useMentionInput';

export interface ComposerHandle {
  focusInput: () => void;
}

interface ComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  /** The caller clears `value` once the message has been stored. */
  onSend: () => void;
  /** Also the label for screen readers. */
  placeholder: string;
  sendLabel?: string;
  /** Shows the attach button. */
  onAttach?: () => void;
  /** Allows sending without text. */
  hasAttachments?: boolean;
  /** Enables mention suggestions. */
  people?: readonly MentionCandidate[];
  /** Longer text is kept in full, but cannot be sent. */
  maxLength?: number;
  /** Replaces the input with this explanation. */
  disabledReason?: string;
  isSending?: boolean;
  autoFocus?: boolean;
  /** Icon buttons at the end of the input. */
  inputActions?: ReactNode;
  /** Rendered above the input: a line picker, pending attachments or a ReplyPreview. */
  children?: ReactNode;
  ref?: Ref<ComposerHandle>;
}

export function Composer({
  value,
  onChangeText,
  onSend,
  placeholder,
  sendLabel,
  onAttach,
  hasAttachments = false,
  people = [],
  maxLength = Infinity,
  disabledReason,
  isSending = false,
  autoFocus,
  inputActions,
  children,
  ref,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInputInstance>(null);
  const mentionInput = useMentionInput(value, onChangeText, people);
  const { length } = value.trim();
  const canSend = (length > 0 || hasAttachments) && length <= maxLength;

  function focusInput(): void {
    inputRef.current?.focus();
  }
  useImperativeHandle(ref, () => ({ focusInput }));

  if (disabledReason) {
    return (
      <View className="px-3 pb-2 pt-1">
        {children}
        <Banner tone="neutral" icon="lock-closed" title={disabledReason} className="mt-1" />
      </View>
    );
  }
  return (
    <View>
      <MentionSuggestions
        suggestions={mentionInput.suggestions}
        onSelect={(candidate) => {
          mentionInput.completeMention(candidate);
          focusInput();
        }}
      />
      <View className="px-3 pb-2 pt-1">
        {children}
        <LengthCounter length={length} maxLength={maxLength} />
        <View className="flex-row items-end gap-2 pt-1">
          {onAttach && <IconButton icon="attach" label={t('composer.attach')} onPress={onAttach} />}
          <View className="flex-1 flex-row items-end rounded-card bg-surface-muted">
            <ComposerInput
              ref={inputRef}
              value={value}
              placeholder={placeholder}
              autoFocus={autoFocus}
              onChangeText={mentionInput.changeText}
              onSelectionChange={({ nativeEvent }) =>
                mentionInput.moveCaret(nativeEvent.selection.end)
              }
            />
            {people.length > 0 && (
              <IconButton
                icon="at"
                label={t('composer.tag')}
                variant="text"
                onPress={() => {
                  mentionInput.startMention();
                  focusInput();
                }}
              />
            )}
            {inputActions}
          </View>
          <IconButton
            icon="arrow-up"
            label={sendLabel ?? t('composer.send')}
            variant="solid"
            tone="accent"
            isDisabled={!canSend}
            isLoading={isSending}
            onPress={onSend}
          />
        </View>
      </View>
    </View>
  );
}
