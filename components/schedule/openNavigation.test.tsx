import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { openNavigation } from './openNavigation';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test('coordinates open the maps app of the platform', async () => {
  await openNavigation({ address: '2214 Larkmoor Ln', lat: 30.25, lng: -97.76 });

  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=30.25,-97.76&dirflg=d',
      android: 'geo:0,0?q=30.25,-97.76',
    }),
  );
});

test('an address without coordinates is passed as one encoded value', async () => {
  await openNavigation({ address: '5th & Main #2', lat: null, lng: null });

  expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining('=5th%20%26%20Main%20%232'));
});
