import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/indicators/Badge';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { User } from '@/domain/documents';

interface MemberHeaderProps {
  title: string;
  member: User;
}

export function MemberHeader({ title, member }: MemberHeaderProps): ReactElement {
  const { t } = useTranslation('settings');
  const isNarrow = useIsNarrowWindow();
  const textProps = { color: 'onPrimary', maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE } as const;
  return (
    <GradientHeader title={title}>
      <View className="flex-row items-center gap-3.5 px-1 pb-1.5">
        <Avatar name={member.name} size={isNarrow ? 52 : 68} tone="selected" />
        <View className="flex-1">
          <AppText {...textProps} variant={isNarrow ? 'headline' : 'title'} numberOfLines={2}>
            {member.name}
          </AppText>
          <AppText {...textProps} variant="subhead" numberOfLines={1} selectable>
            {member.email}
          </AppText>
          <Badge
            tone="header"
            label={member.is_active ? t(`roles.${member.role}.name`) : t('team.deactivated')}
            className="mt-1.5 self-start"
          />
        </View>
      </View>
    </GradientHeader>
  );
}
