import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Rect } from 'react-native-svg';
import { SkeletonShapes } from '@/components/common/states/SkeletonShapes';

export function TeamChatSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="p-4">
      <SkeletonShapes height={270}>
        <Circle cx={16} cy={42} r={16} />
        <Rect x={40} y={0} width="62%" height={58} rx={20} />
        <Rect x="38%" y={78} width="62%" height={38} rx={19} />
        <Circle cx={16} cy={178} r={16} />
        <Rect x={40} y={136} width="70%" height={58} rx={20} />
        <Rect x="55%" y={214} width="45%" height={38} rx={19} />
      </SkeletonShapes>
    </View>
  );
}
