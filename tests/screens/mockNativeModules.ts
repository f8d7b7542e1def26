jest.mock('@rnmapbox/maps', () => ({
  __esModule: true,
  default: { setAccessToken: jest.fn(), setTelemetryEnabled: jest.fn() },
  StyleURL: {},
  MapView: 'MapView',
  Camera: 'Camera',
  ShapeSource: 'ShapeSource',
  LineLayer: 'LineLayer',
  MarkerView: 'MarkerView',
}));

jest.mock('expo-audio', () => ({
  useAudioPlayer: () => null,
  useAudioPlayerStatus: () => ({ playing: false, currentTime: 0 }),
}));

jest.mock('expo-video', () => {
  const player = { play: jest.fn(), pause: jest.fn(), addListener: () => ({ remove: jest.fn() }) };
  return { VideoView: 'VideoView', useVideoPlayer: () => player };
});
