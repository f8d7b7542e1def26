import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

const PILL_CLASS_NAME =
  'min-h-14 flex-1 flex-row items-center gap-2.5 rounded-bubble bg-surface-inverse px-3.5 py-2';
const TEXT_PROPS = { color: 'onPrimary', maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE } as const;

interface OfflinePillProps {
  title?: string;
  message?: string;
  icon?: IconName;
  onPress?: () => void;
}

/** Connection and outbox status. Fills the free width of a FloatingBar. */
export function OfflinePill({
  title,
  message,
  icon = 'cloud-offline-outline',
  onPress,
}: OfflinePillProps): ReactElement {
  const { t } = useTranslation();
  const content = (
    <>
      <Icon name={icon} size={22} color="onPrimary" />
      <View aria-live="polite" className="flex-1">
        <AppText variant="subhead" weight="semibold" {...TEXT_PROPS}>
          {title ?? t('offline.title')}
        </AppText>
        {!!message && (
          <AppText variant="footnote" numberOfLines={2} {...TEXT_PROPS}>
            {message}
          </AppText>
        )}
      </View>
    </>
  );
  return onPress ? (
    <PressableScale onPress={() => onPress()} className={PILL_CLASS_NAME}>
      {content}
    </PressableScale>
  ) : (
    <View role="status" className={PILL_CLASS_NAME}>
      {content}
    </View>
  );
}
