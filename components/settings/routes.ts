import type { ScreenDefinition } from '@/components/navigation/routes';

export type SettingsRoutes = {
  Profile: undefined;
  AdminSettings: undefined;
  SavedReplies: undefined;
};

export const settingsScreens: ScreenDefinition[] = [];
