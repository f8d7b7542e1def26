import { useIsFocused } from '@react-navigation/native';
import { useEvent } from 'expo';
import { VideoView, useVideoPlayer } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { ViewerMessage } from './ViewerMessage';

interface ViewerVideoProps {
  uri: string;
  width: number;
  height: number;
}

/** Plays with the system's controls, and pauses when a call or another screen covers it. */
export function ViewerVideo({ uri, width, height }: ViewerVideoProps): ReactElement {
  const player = useVideoPlayer(uri);
  const isFocused = useIsFocused();
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    if (isFocused) player.play();
    else player.pause();
  }, [player, isFocused]);

  if (status === 'error') return <ViewerMessage kind="unplayable" />;
  return (
    <VideoView player={player} nativeControls contentFit="contain" style={{ width, height }} />
  );
}
