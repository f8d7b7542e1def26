import { SavedRepliesScreen } from '@/components/inbox/SavedRepliesScreen';
import { MODAL_OPTIONS, defineScreen, type ScreenDefinition } from '@/components/navigation/routes';
import { AdminSettingsScreen } from './AdminSettingsScreen';
import { BoardSettingsScreen } from './boards/BoardSettingsScreen';
import { QuoteFormScreen } from './company/QuoteFormScreen';
import { LineHoursScreen } from './lines/LineHoursScreen';
import { LineSettingsScreen } from './lines/LineSettingsScreen';
import { ProfileScreen } from './profile/ProfileScreen';
import { restrictToAdmins } from './restrictToAdmins';
import { InviteMemberScreen } from './team/InviteMemberScreen';
import { MemberScreen } from './team/MemberScreen';
import { TeamScreen } from './team/TeamScreen';

export type SettingsRoutes = {
  Profile: undefined;
  SavedReplies: undefined;
  AdminSettings: undefined;
  LineSettings: { lineId: string };
  LineHours: { lineId: string };
  Team: undefined;
  Member: { userId: string };
  InviteMember: undefined;
  BoardSettings: { boardId: string };
  QuoteForm: undefined;
};

const adminScreens = [
  defineScreen({ name: 'AdminSettings', component: AdminSettingsScreen, path: 'admin' }),
  defineScreen({
    name: 'LineSettings',
    component: LineSettingsScreen,
    path: 'admin/lines/:lineId',
  }),
  defineScreen({ name: 'LineHours', component: LineHoursScreen, options: MODAL_OPTIONS }),
  defineScreen({ name: 'Team', component: TeamScreen, path: 'admin/team' }),
  defineScreen({ name: 'Member', component: MemberScreen, path: 'admin/team/:userId' }),
  defineScreen({ name: 'InviteMember', component: InviteMemberScreen, options: MODAL_OPTIONS }),
  defineScreen({
    name: 'BoardSettings',
    component: BoardSettingsScreen,
    path: 'admin/boards/:boardId',
  }),
  defineScreen({ name: 'QuoteForm', component: QuoteFormScreen }),
];

export const settingsScreens: ScreenDefinition[] = [
  defineScreen({ name: 'Profile', component: ProfileScreen, path: 'profile' }),
  defineScreen({ name: 'SavedReplies', component: SavedRepliesScreen }),
  ...adminScreens.map(restrictToAdmins),
];
