import { MODAL_OPTIONS, defineScreen, type ScreenDefinition } from '@/components/navigation/routes';
import { CardScreen, type CardTab } from './card/CardScreen';
import { EditCardScreen } from './forms/EditCardScreen';
import { NewLeadScreen } from './forms/NewLeadScreen';
import { LeadsScreen } from './leads/LeadsScreen';
import { NewNoteScreen } from './notes/NewNoteScreen';

export type BoardTabParams = { boardId?: string; stageId?: string } | undefined;

export type NewLeadParams = {
  customerId?: string;
  number?: string;
  source?: 'call' | 'text';
  description?: string;
};

export type BoardRoutes = {
  Leads: undefined;
  Card: {
    cardId: string;
    tab?: CardTab;
    noteId?: string;
    shouldShowDescription?: boolean;
    shouldFocusComposer?: boolean;
  };
  EditCard: { cardId: string };
  NewLead: NewLeadParams | undefined;
  NewNote: undefined;
};

export const boardScreens: ScreenDefinition[] = [
  defineScreen({ name: 'Leads', component: LeadsScreen, path: 'leads' }),
  defineScreen({ name: 'Card', component: CardScreen, path: 'cards/:cardId' }),
  defineScreen({ name: 'EditCard', component: EditCardScreen, options: MODAL_OPTIONS }),
  defineScreen({ name: 'NewLead', component: NewLeadScreen, options: MODAL_OPTIONS }),
  defineScreen({ name: 'NewNote', component: NewNoteScreen, options: MODAL_OPTIONS }),
];
