import type { ReactElement } from 'react';
import { AppTextInput, type AppTextInputProps } from '@/components/common/forms/AppTextInput';

/** A multiline input that grows with its text up to five lines, then scrolls. */
export function ComposerInput(props: AppTextInputProps): ReactElement {
  return (
    <AppTextInput
      aria-label={props.placeholder}
      testID="composer-input"
      multiline
      textAlignVertical="center"
      {...props}
      className="max-h-[132px] min-h-11 min-w-0 flex-1 py-[11px] pl-4 pr-2"
    />
  );
}
