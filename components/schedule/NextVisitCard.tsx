import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button, type ButtonAction } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { Skeleton } from '@/components/common/states/Skeleton';
import { SkeletonCard } from '@/components/common/states/SkeletonCard';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useNow } from '@/components/session/useNow';
import { useIsLoaded } from '@/components/session/useSyncStatus';
import { nextVisitQuery } from '@/services/schedule/visits.queries';
import { UpcomingVisitCard } from './UpcomingVisitCard';

/** The user's current or next visit, for the top of Home. It renders a card in every state. */
export function NextVisitCard(): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const navigation = useNavigation();
  const isLoaded = useIsLoaded();
  const { data: visit, isError, refetch } = useLocalQuery(nextVisitQuery, { nowMs: useNow() });

  if (visit) return <UpcomingVisitCard key={visit.id} visit={visit} />;
  if (isError) {
    return (
      <MessageCard
        icon="alert-circle"
        title={t('common:error.title')}
        message={t('common:error.message')}
        action={{ label: t('common:actions.tryAgain'), onPress: refetch }}
      />
    );
  }
  if (visit === undefined || !isLoaded) {
    return (
      <SkeletonCard isRaised className="gap-3 p-4">
        <Skeleton width="55%" height={20} />
        <Skeleton width="70%" height={26} />
        <Skeleton width="45%" height={16} />
        <Skeleton height={46} radius={23} />
      </SkeletonCard>
    );
  }
  return (
    <MessageCard
      icon="calendar"
      title={t('next.emptyTitle')}
      message={t('next.emptyMessage')}
      action={{
        label: t('empty.action'),
        icon: 'add',
        onPress: () => navigation.navigate('NewVisit'),
      }}
    />
  );
}

interface MessageCardProps {
  icon: IconName;
  title: string;
  message: string;
  action: ButtonAction;
}

function MessageCard({ icon, title, message, action }: MessageCardProps): ReactElement {
  return (
    <SurfaceCard isRaised className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} size={48} />
        <View className="flex-1">
          <AppText variant="headline">{title}</AppText>
          <AppText variant="subhead" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      <Button {...action} variant="subtle" size="medium" />
    </SurfaceCard>
  );
}
