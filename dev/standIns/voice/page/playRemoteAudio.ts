/** Plays the other party's `track`, until it ends. A browser does not play received audio by itself. */
export function playRemoteAudio(track: MediaStreamTrack): void {
  const audio = document.createElement('audio');
  audio.className = 'remote-audio';
  audio.autoplay = true;
  audio.srcObject = new MediaStream([track]);
  document.head.append(audio);
  track.addEventListener('ended', () => audio.remove());
}
