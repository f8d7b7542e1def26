import { MODAL_OPTIONS, defineScreen, type ScreenDefinition } from '@/components/navigation/routes';
import type { Booking } from '@/domain/commands/visits/bookVisit';
import { EditVisitScreen } from './booking/EditVisitScreen';
import { NewVisitScreen } from './booking/NewVisitScreen';
import { RescheduleScreen } from './booking/RescheduleScreen';
import { MoveVisitsScreen } from './move/MoveVisitsScreen';
import { VisitScreen } from './visit/VisitScreen';

export type ScheduleSelection = {
  day: string;
  /** Null selects the whole team. */
  assigneeId: string | null;
  view: 'route' | 'calendar';
};

export type ScheduleTabParams = Partial<ScheduleSelection> | undefined;

export type NewVisitParams = {
  customerId?: string;
  /** Finds the customer when there is no `customerId`, as after a call to a new number. */
  number?: string;
  cardId?: string;
  title?: string;
  /** Selects one of the customer's addresses. */
  address?: string;
  /** Where the search for a free time begins, when there is no `start`. */
  day?: string;
  start?: number;
  durationMin?: number;
  assigneeId?: string;
  /** A refused booking, which saving discards. Its `visit_id` is reused, as queued changes refer to it. */
  replacedBooking?: { clientId: string; input: Booking };
};

export type ScheduleRoutes = {
  Visit: { visitId: string };
  NewVisit: NewVisitParams | undefined;
  EditVisit: { visitId: string };
  Reschedule: { visitId: string };
  MoveVisits: Pick<ScheduleSelection, 'day' | 'assigneeId'>;
};

export const scheduleScreens: ScreenDefinition[] = [
  defineScreen({ name: 'Visit', component: VisitScreen, path: 'visits/:visitId' }),
  defineScreen({ name: 'NewVisit', component: NewVisitScreen, options: MODAL_OPTIONS }),
  defineScreen({ name: 'EditVisit', component: EditVisitScreen, options: MODAL_OPTIONS }),
  defineScreen({ name: 'Reschedule', component: RescheduleScreen, options: MODAL_OPTIONS }),
  defineScreen({ name: 'MoveVisits', component: MoveVisitsScreen, options: MODAL_OPTIONS }),
];
