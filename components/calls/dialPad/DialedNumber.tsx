import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Badge } from '@/components/common/indicators/Badge';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { CustomerMatch } from './CustomerMatch';
import type { DialInput } from './useDialInput';

const MAX_LARGE_TEXT_LENGTH = 14;

export function DialedNumber({ input }: { input: DialInput }): ReactElement {
  const { t } = useTranslation('calls');
  const { keys, formattedKeys, number, isEmergency } = input;

  function renderHint(): ReactElement {
    if (isEmergency)
      return (
        <Badge
          tone="danger"
          icon="alert-circle"
          label={t('dialPad.emergency')}
          className="self-center"
        />
      );
    if (keys) return <CustomerMatch digits={number ?? keys} onSelect={input.enterNumber} />;
    return (
      <Button
        label={t('dialPad.paste')}
        icon="clipboard-outline"
        variant="subtle"
        tone="neutral"
        size="compact"
        className="self-center"
        onPress={input.pasteNumber}
      />
    );
  }

  return (
    <>
      <View className="max-h-24 min-h-11 grow items-center justify-center">
        <AppText
          aria-live="polite"
          variant={keys && formattedKeys.length <= MAX_LARGE_TEXT_LENGTH ? 'display' : 'title'}
          weight={keys ? 'semibold' : 'regular'}
          color={keys ? 'textPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formattedKeys || t('dialPad.placeholder')}
        </AppText>
      </View>
      <View className="min-h-16">{renderHint()}</View>
    </>
  );
}
