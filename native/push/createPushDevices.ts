import { Platform } from 'react-native';
import type { PushDevices } from '@/services/push/pushDevices';
import { androidPushGateway } from './androidPushGateway';
import { iosPushGateway } from './iosPushGateway';
import { notificationCenter } from './notificationCenter';

export function createPushDevices(): PushDevices {
  const gateway = Platform.OS === 'ios' ? iosPushGateway : androidPushGateway;
  return { gateway, notificationCenter };
}
