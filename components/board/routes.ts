import type { ScreenDefinition } from '@/components/navigation/routes';

export type BoardTabParams = { boardId?: string; stageId?: string } | undefined;

export type BoardRoutes = {
  Leads: undefined;
  Card: { cardId: string; tab?: 'notes' | 'todos' | 'files' | 'history'; noteId?: string };
  NewLead:
    | { customerId?: string; number?: string; source?: 'call' | 'text'; description?: string }
    | undefined;
  NewNote: undefined;
};

export const boardScreens: ScreenDefinition[] = [];
