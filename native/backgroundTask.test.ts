import NetInfo from '@react-native-community/netinfo';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundTask } from './backgroundTask';

jest.mock('@react-native-community/netinfo', () => ({ refresh: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {},
  registerTaskAsync: async () => {},
}));

test('the background task starts after the network state is refreshed', async () => {
  const events = [];
  jest.mocked(NetInfo.refresh).mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    events.push('refreshed');
  });
  registerBackgroundTask(async () => void events.push('started'));
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;

  await runTask();

  expect(events).toEqual(['refreshed', 'started']);
});
