import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { PressableScale } from '@/components/common/PressableScale';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { SyncBadge } from '@/components/session/SyncBadge';
import { useWorkspace } from '@/components/session/contexts';
import { useNow, useToday } from '@/components/session/useNow';
import { useIsStale } from '@/components/session/useSyncStatus';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { getFirstName } from '@/domain/names';
import { formatDay, getMinuteOfDay } from '@/domain/time';
import { HeaderActions } from './HeaderActions';

export const NEXT_VISIT_OVERLAP = 70;
const TEXT_PROPS = {
  color: 'onPrimary',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
} as const;

export function HomeHeader(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { user, organisation } = useWorkspace();
  const isNarrow = useIsNarrowWindow();
  const nowMs = useNow();
  const dayPeriod = getDayPeriod(getMinuteOfDay(nowMs, organisation.timezone) / 60);
  return (
    <GradientHeader
      variant="large"
      overlap={NEXT_VISIT_OVERLAP}
      actions={<HeaderActions />}
      titleContent={
        <View className="flex-row items-center gap-2.5">
          <PressableScale aria-label={t('profile')} onPress={() => navigation.navigate('Profile')}>
            <Avatar name={user.name} tone="selected" size={44} />
          </PressableScale>
          <View className="flex-1">
            <DateOrSyncBadge />
            <AppText {...TEXT_PROPS} role="heading" variant={isNarrow ? 'headline' : 'title'}>
              {t(`greeting.${dayPeriod}`, { name: getFirstName(user.name) })}
            </AppText>
          </View>
        </View>
      }
    />
  );
}

function DateOrSyncBadge(): ReactElement {
  const isStale = useIsStale();
  const isNarrow = useIsNarrowWindow();
  const today = useToday();
  if (isStale) return <SyncBadge isOnHeader />;
  return (
    <AppText {...TEXT_PROPS} variant="footnote" weight="medium" className="py-0.5">
      {formatDay(today, isNarrow ? 'EEE, MMM d' : 'EEEE, MMMM d')}
    </AppText>
  );
}

function getDayPeriod(hourOfDay: number): 'morning' | 'afternoon' | 'evening' {
  if (hourOfDay < 12) return 'morning';
  return hourOfDay < 17 ? 'afternoon' : 'evening';
}
