import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallState } from '@/components/calls/useCallState';
import { useIsScreenFocused } from '@/components/common/layout/useIsScreenFocused';
import { showToast } from '@/components/common/overlays/toast';
import { showErrorToast } from '@/components/session/errorText';
import { Emitter } from '@/services/common/Emitter';

const playbackStarts = new Emitter<void>();

interface VoicemailPlayback {
  isPlaying: boolean;
  positionSeconds: number;
  togglePlayback(): void;
  seekTo(seconds: number): void;
}

/** Playback pauses for a call, for another voicemail, and when the member leaves the screen. */
export function useVoicemailPlayback(uri: string | null): VoicemailPlayback {
  const { t } = useTranslation('calls');
  // By default, pausing deactivates the audio session, which a call may have taken over by then.
  const player = useAudioPlayer(uri, { updateInterval: 200, keepAudioSessionActive: true });
  const { playing: isPlaying, currentTime, didJustFinish } = useAudioPlayerStatus(player);
  const hasCall = useCallState().calls.length > 0;
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    if (!isPlaying) return;
    if (hasCall || !isFocused) player.pause();
    return playbackStarts.subscribe(() => player.pause());
  }, [hasCall, isFocused, isPlaying, player]);

  useEffect(() => {
    if (!didJustFinish) return;
    player.pause();
    player.seekTo(0).catch(showErrorToast);
  }, [didJustFinish, player]);

  async function startPlayback(): Promise<void> {
    playbackStarts.emit();
    await setAudioModeAsync({ playsInSilentMode: true });
    player.play();
  }

  return {
    isPlaying,
    positionSeconds: currentTime,
    togglePlayback() {
      if (isPlaying) player.pause();
      // Changing the audio mode would take the audio session from the call.
      else if (hasCall) showToast({ message: t('voicemail.duringCall') });
      else startPlayback().catch(showErrorToast);
    },
    seekTo: (seconds) => void player.seekTo(seconds).catch(showErrorToast),
  };
}
