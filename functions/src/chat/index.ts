import type { Feature } from '@/functions/src/core/server';
import { notifyAddedMembers, notifyOfTeamMessage } from './chatNotifications';

export const chatFeature: Feature = { writeHooks: [notifyOfTeamMessage, notifyAddedMembers] };
