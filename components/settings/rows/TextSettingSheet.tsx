import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/forms/FormTextField';
import type { TextFieldProps } from '@/components/common/forms/TextField';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import { translateErrorCode } from '@/i18n/lookups';

export interface TextSettingProps<Value> {
  title: string;
  /** The text with which the field opens. */
  text: string;
  schema: z.ZodType<Value, string>;
  field: Pick<
    TextFieldProps,
    'label' | 'hint' | 'placeholder' | 'multiline' | 'keyboardType' | 'autoCapitalize'
  >;
  /** Text that a button offers while the field is empty. */
  suggestion?: string;
  /** Resolves with null if saving failed; the sheet then stays open with the typed text. */
  onSave: (value: Value) => Promise<object | string | null>;
}

interface TextSettingSheetProps<Value> extends TextSettingProps<Value> {
  isVisible: boolean;
  onClose: () => void;
  /** Rendered below the field. */
  children?: ReactNode;
}

export function TextSettingSheet<Value>({
  text,
  schema,
  field,
  suggestion,
  onSave,
  children,
  ...sheetProps
}: TextSettingSheetProps<Value>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { isVisible, onClose } = sheetProps;
  const { control, formState, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text },
  });
  const typedText = useWatch({ control, name: 'text' });

  // Only opening resets the field, so a change that syncs meanwhile never replaces typed text.
  const resetField = useEffectEvent(() => reset({ text }));
  useEffect(() => {
    if (isVisible) resetField();
  }, [isVisible]);

  const submitForm = handleSubmit(async (values) => {
    if (await onSave(values.text)) onClose();
  });

  return (
    <BottomSheet
      {...sheetProps}
      isDirty={formState.isDirty}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        {...field}
        {...(!field.multiline && { returnKeyType: 'done', onSubmitEditing: () => submitForm() })}
        autoFocus
        control={control}
        name="text"
        formatError={translateErrorCode}
      />
      {suggestion !== undefined && typedText === '' && (
        <Button
          label={t('useSuggestion')}
          icon="create-outline"
          variant="subtle"
          size="compact"
          className="self-start"
          onPress={() => setValue('text', suggestion, { shouldDirty: true })}
        />
      )}
      {children}
    </BottomSheet>
  );
}
