import { boardScreens } from '@/components/board/routes';
import { callScreens } from '@/components/calls/routes';
import { chatScreens } from '@/components/chat/routes';
import { customerScreens } from '@/components/customers/routes';
import { importScreens } from '@/components/imports/routes';
import { inboxScreens } from '@/components/inbox/routes';
import { mediaScreens } from '@/components/media/routes';
import type { ScreenDefinition } from '@/components/navigation/routes';
import { notificationScreens } from '@/components/notifications/routes';
import { outboxScreens } from '@/components/outbox/routes';
import { reviewScreens } from '@/components/reviews/routes';
import { scheduleScreens } from '@/components/schedule/routes';
import { searchScreens } from '@/components/search/routes';
import { settingsScreens } from '@/components/settings/routes';
import { taskScreens } from '@/components/tasks/routes';

/** Every screen that opens over the tabs. */
export const STACK_SCREENS: ScreenDefinition[] = [
  ...boardScreens,
  ...callScreens,
  ...chatScreens,
  ...customerScreens,
  ...importScreens,
  ...inboxScreens,
  ...mediaScreens,
  ...notificationScreens,
  ...outboxScreens,
  ...reviewScreens,
  ...scheduleScreens,
  ...searchScreens,
  ...settingsScreens,
  ...taskScreens,
];
