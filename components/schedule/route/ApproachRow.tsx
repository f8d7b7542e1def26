import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { formatDrive, formatDuration } from '@/components/schedule/visitText';
import type { Approach } from '@/domain/visits/route';
import { joinDetails } from '@/i18n/joinDetails';

/** The drive between two stops, as a warning when the gap between them is too short for it. */
export function ApproachRow({
  approach: { drive, gapMin, isTight },
}: {
  approach: Approach;
}): ReactElement {
  const { t } = useTranslation('schedule');
  const driveText = formatDrive(drive?.duration_min);
  const warningText =
    drive && gapMin >= 0
      ? t('route.tight', { gap: formatDuration(gapMin), drive: formatDuration(drive.duration_min) })
      : joinDetails(t('route.overlap'), driveText);
  return (
    <View className="flex-row gap-2.5 px-2">
      <View className="w-7 items-center">
        <View className="w-0.5 flex-1 bg-border" />
      </View>
      {isTight ? (
        <View className="my-1 flex-1 flex-row items-center gap-1.5 rounded-icon-tile bg-warning-subtle px-2.5 py-1.5">
          <Icon name="warning" size={15} color="warning" />
          <AppText variant="footnote" weight="semibold" color="warning" className="flex-1">
            {warningText}
          </AppText>
        </View>
      ) : (
        <View className="flex-1 flex-row items-center gap-1.5 py-1">
          <Icon name="car-outline" size={16} />
          <AppText variant="footnote" color="textSecondary" className="shrink">
            {driveText}
          </AppText>
          <View className="ml-1 h-px flex-1 bg-border" />
        </View>
      )}
    </View>
  );
}
