import type { ScreenDefinition } from '@/components/navigation/routes';

export type ScheduleTabParams = { day?: string } | undefined;

export type ScheduleRoutes = {
  Visit: { visitId: string };
  NewVisit:
    | { customerId?: string; cardId?: string; title?: string; start?: number; assigneeId?: string }
    | undefined;
};

export const scheduleScreens: ScreenDefinition[] = [];
