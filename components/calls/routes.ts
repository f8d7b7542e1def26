import type { ScreenDefinition } from '@/components/navigation/routes';

export type CallRoutes = {
  DialPad: { number?: string } | undefined;
  CallReadiness: undefined;
};

export const callScreens: ScreenDefinition[] = [];
