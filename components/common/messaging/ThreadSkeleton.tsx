import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton } from '@/components/common/states/Skeleton';
import { RADII } from '@/constants/layout';

const BUBBLE_SIZES = [
  { width: 200, height: 38 },
  { width: 240, height: 58 },
  { width: 150, height: 38 },
  { width: 190, height: 38 },
  { width: 230, height: 58 },
];

export function ThreadSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('loading')} className="gap-5 pt-3">
      {BUBBLE_SIZES.map((size, index) => (
        <View key={index} className={index % 2 === 0 ? 'self-start' : 'self-end'}>
          <Skeleton {...size} radius={RADII.bubble} />
        </View>
      ))}
    </View>
  );
}
