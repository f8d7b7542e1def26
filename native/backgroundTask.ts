import NetInfo from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { logError } from '@/services/common/logError';

const TASK_NAME = 'flush-outbox';
/** The shortest interval that Android allows; iOS chooses its own times. */
const MINIMUM_INTERVAL_MIN = 15;

export function registerBackgroundTask(task: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    // iOS reports no network change while the app is in the background.
    await NetInfo.refresh();
    await task();
    return BackgroundTaskResult.Success;
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }).catch(logError);
}
