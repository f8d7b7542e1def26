import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { Badge } from '@/components/common/indicators/Badge';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { getRefusedBookingParams } from '@/components/schedule/getRebookParams';
import { useSession, useWorkspace } from '@/components/session/contexts';
import { copyText } from '@/components/session/copyText';
import { showErrorToast } from '@/components/session/errorText';
import { useFormatters } from '@/components/session/useFormatters';
import { useIsOnline } from '@/components/session/useSyncStatus';
import { translateCommandName, translateErrorCode } from '@/i18n/lookups';
import type { OutboxItem } from '@/services/outbox/outbox.queries';
import { STATUS_APPEARANCES, getDisplayStatus } from './displayStatus';

export function OutboxItemCard({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation(['outbox', 'common']);
  const { outbox, media } = useSession();
  const navigation = useNavigation();
  const { myLines } = useWorkspace();
  const isOnline = useIsOnline();
  const { formatListTime, formatDayAndTime, formatCustomerName } = useFormatters();
  const confirm = useConfirm();
  const status = getDisplayStatus(item, isOnline);
  const { icon, tone } = STATUS_APPEARANCES[status];
  const { conversation } = item;
  const canOpenConversation = conversation && myLines.some(({ id }) => id === conversation.lineId);

  async function discardItem(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: item.is_possibly_sent ? t('discard.possiblySentMessage') : t('discard.message'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const discardedEntry = await outbox.discard(item.id).catch(showErrorToast);
    // This also aborts the upload.
    if (discardedEntry?.needs_upload) await media.deleteUnreferencedFiles().catch(showErrorToast);
  }

  return (
    <SurfaceCard className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <AppText variant="headline">{translateCommandName(item.name)}</AppText>
            <AppText variant="footnote" color="textSecondary">
              {formatListTime(item.created_at)}
            </AppText>
          </View>
          {item.customer && (
            <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
              {formatCustomerName(item.customer)}
            </AppText>
          )}
        </View>
        {item.userText !== '' && (
          <IconButton
            icon="copy-outline"
            label={t('copyText')}
            onPress={() => copyText(item.userText)}
          />
        )}
      </View>
      {item.visitStart !== null && (
        <View className="flex-row items-center gap-2">
          <Icon name="calendar-outline" size={18} color="textSecondary" />
          <AppText variant="subhead" weight="semibold" className="flex-1">
            {formatDayAndTime(item.visitStart)}
          </AppText>
        </View>
      )}
      {item.userText !== '' && (
        <View className="rounded-input bg-background px-3.5 py-3">
          <AppText>{item.userText}</AppText>
        </View>
      )}
      {status === 'failed' && (
        <AppText variant="subhead" color="danger">
          {translateErrorCode(item.error_code ?? 'unknown')}
        </AppText>
      )}
      {status === 'failed' && canOpenConversation && (
        <Button
          size="compact"
          variant="text"
          icon="chatbubble-outline"
          label={t('openConversation')}
          onPress={() => navigation.navigate('Conversation', conversation)}
          className="-my-2 -ml-1 self-start"
        />
      )}
      {status === 'needsConfirmation' && (
        <AppText variant="subhead" color="warning">
          {t('confirmationReason')}
        </AppText>
      )}
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className="grow items-start">
          <Badge tone={tone} label={t(`status.${status}`)} />
        </View>
        <Button
          size="compact"
          variant="outlined"
          tone="danger"
          label={t('common:actions.discard')}
          onPress={() => void discardItem()}
        />
        {item.status !== 'pending' && <ResolveButton item={item} />}
      </View>
    </SurfaceCard>
  );
}

function ResolveButton({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation(['outbox', 'common']);
  const navigation = useNavigation();
  const { outbox } = useSession();
  const { conflictingVisitId: visitId, refusedBooking } = item;
  if (refusedBooking) {
    return (
      <Button
        size="compact"
        label={t('bookAgain')}
        onPress={() =>
          navigation.navigate('NewVisit', getRefusedBookingParams(item.id, refusedBooking))
        }
      />
    );
  }
  if (visitId) {
    return (
      <Button
        size="compact"
        label={t('openVisit')}
        onPress={() => navigation.navigate('Visit', { visitId })}
      />
    );
  }
  return (
    <Button
      size="compact"
      label={item.status === 'failed' ? t('common:actions.retry') : t('sendAnyway')}
      onPress={() => outbox.retry(item.id).catch(showErrorToast)}
    />
  );
}
