import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { useMediaUri } from '@/components/media/useMediaUri';
import type { Media } from '@/domain/collections/media';
import type { Call } from '@/domain/documents';
import { SECOND_MS } from '@/domain/time';
import { formatTimer } from '@/i18n/formatTimer';
import { Waveform } from './Waveform';
import { useVoicemailPlayback } from './useVoicemailPlayback';

const CONTAINER_CLASS_NAME =
  'flex-row items-center gap-2.5 rounded-pill bg-surface-muted py-1 pl-1 pr-3.5';

export function VoicemailPlayer({
  call,
  voicemail,
}: {
  call: Call;
  voicemail: Media;
}): ReactElement {
  const { t } = useTranslation(['calls', 'common']);
  const { uri, status, retry } = useMediaUri(voicemail, { collection: 'calls', id: call.id });
  const { isPlaying, positionSeconds, togglePlayback, seekTo } = useVoicemailPlayback(uri);
  const durationSeconds = Math.max(1, (voicemail.duration_ms ?? 0) / SECOND_MS);

  if (status === 'offline' || status === 'error') {
    return (
      <View className={CONTAINER_CLASS_NAME}>
        <IconButton
          icon="refresh"
          tone="accent"
          label={t('common:actions.retry')}
          onPress={retry}
        />
        <AppText variant="footnote" color="textSecondary" className="flex-1">
          {t(`voicemail.${status}`)}
        </AppText>
      </View>
    );
  }
  return (
    <View className={CONTAINER_CLASS_NAME}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'voicemail.pause' : 'voicemail.play')}
        variant="solid"
        tone="accent"
        isLoading={status === 'loading'}
        onPress={togglePlayback}
      />
      <Waveform
        levels={call.voicemail_waveform}
        progress={positionSeconds / durationSeconds}
        onSeek={(progress) => seekTo(progress * durationSeconds)}
      />
      <AppText variant="footnote" color="textSecondary" style={{ fontVariant: ['tabular-nums'] }}>
        {formatTimer(positionSeconds)} / {formatTimer(durationSeconds)}
      </AppText>
    </View>
  );
}
