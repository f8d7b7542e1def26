import type { Outcome } from '@/domain/collections/visits';
import type { Customer, HistoryEvent, User, Visit } from '@/domain/documents';
import { DAY_MS, addDays, getDay, getInstant, getMinuteOfDay } from '@/domain/time';
import { getVisitEndMs } from '@/domain/visits/visitTime';
import type { SeedData, SeedFields } from './SeedData';
import { getSampleCardId, getSampleVisitId, type SampleCompany } from './sampleCompany';

interface SampleVisit {
  customer: keyof SampleCompany['customers'];
  assignee: keyof SampleCompany['users'];
  title: string;
  /** Days from today, hour, minute and duration in minutes. */
  time: [number, number, number, number];
  result?: [Outcome, string];
  /** An earlier job, which has nothing to do with the customer's current card. */
  isEarlierJob?: boolean;
}

/** Today's times are written for a day that is seen at about 09:30. */
const REFERENCE_MINUTE = 9 * 60 + 30;
const MAX_SHIFT_MIN = 8 * 60;

const SAMPLE_VISITS: SampleVisit[] = [
  { customer: 'harold', assignee: 'maya', title: 'Furnace replacement', time: [0, 8, 0, 60] },
  { customer: 'dana', assignee: 'maya', title: 'Water heater replacement', time: [0, 10, 20, 60] },
  { customer: 'priya', assignee: 'maya', title: 'Kitchen drain repair', time: [0, 11, 30, 60] },
  { customer: 'owen', assignee: 'maya', title: 'Whole-house repipe', time: [0, 14, 0, 90] },
  { customer: 'tom', assignee: 'luis', title: 'Tankless upgrade', time: [0, 10, 30, 120] },
  { customer: 'nora', assignee: 'luis', title: 'Gas line for range', time: [0, 13, 30, 60] },
  { customer: 'elena', assignee: 'maya', title: 'Sewer line inspection', time: [1, 10, 0, 90] },
  {
    customer: 'imani',
    assignee: 'maya',
    title: 'Water softener install',
    time: [-1, 13, 0, 120],
    result: ['won', 'Installed and tested. Showed her how to add salt.'],
  },
  {
    customer: 'wes',
    assignee: 'dev',
    title: 'Boiler service',
    time: [-2, 9, 0, 90],
    result: ['won', 'Approved the work on the spot.'],
  },
  {
    customer: 'priya',
    assignee: 'maya',
    title: 'Slow kitchen drain',
    time: [-3, 15, 0, 45],
    result: ['follow_up', 'The trap arm is corroded. She wants to check with her landlord.'],
    isEarlierJob: true,
  },
  {
    customer: 'dana',
    assignee: 'luis',
    title: 'Water heater flush',
    time: [-94, 9, 0, 60],
    result: ['won', 'Flushed tank, rust at the base.'],
    isEarlierJob: true,
  },
];

/** Adds a one-hour visit at the customer's address, owned by its assignee unless `fields` differ. */
export function addVisit(
  seed: SeedData,
  customer: Customer,
  assignee: User,
  fields: Partial<SeedFields<'visits'>> & { start: number },
): Visit {
  return seed.add('visits', {
    owner_id: assignee.id,
    assignee_id: assignee.id,
    customer_id: customer.id,
    address: customer.address ?? '',
    lat: customer.lat,
    lng: customer.lng,
    duration_min: 60,
    ...fields,
  });
}

export function addSampleVisits(sample: SampleCompany): void {
  for (const {
    customer: customerKey,
    assignee,
    title,
    time,
    result,
    isEarlierJob,
  } of SAMPLE_VISITS) {
    const customer = sample.customers[customerKey];
    const [dayOffset, hour, minute, durationMin] = time;
    const start = getSampleStart(sample, dayOffset, hour * 60 + minute);
    const visit = addVisit(sample.seed, customer, sample.users[assignee], {
      ...(!isEarlierJob && { id: getSampleVisitId(customer), card_id: getSampleCardId(customer) }),
      ...(result && { status: 'completed', outcome: result[0], outcome_note: result[1] }),
      owner_id: sample.users[customerKey === 'owen' ? 'maya' : 'grace'].id,
      created_at: start - 2 * DAY_MS,
      title,
      start,
      duration_min: durationMin,
    });
    addSampleHistory(sample.seed, visit);
  }
}

/** Shifts today's visits with the clock, so that there is a next visit for most of the day. */
function getSampleStart(
  { nowMs, organisation: { timezone } }: SampleCompany,
  dayOffset: number,
  minuteOfDay: number,
): number {
  const elapsedMin = Math.floor((getMinuteOfDay(nowMs, timezone) - REFERENCE_MINUTE) / 30) * 30;
  const shiftMin = dayOffset === 0 ? Math.min(Math.max(elapsedMin, 0), MAX_SHIFT_MIN) : 0;
  return getInstant(addDays(getDay(nowMs, timezone), dayOffset), minuteOfDay + shiftMin, timezone);
}

function addSampleHistory(seed: SeedData, visit: Visit): void {
  function addEvent(event: Pick<HistoryEvent, 'kind' | 'actor_id' | 'at' | 'payload'>): void {
    seed.add('history_events', {
      ...event,
      visit_id: visit.id,
      card_id: visit.card_id,
      created_at: event.at,
    });
  }
  addEvent({
    kind: 'visit_booked',
    actor_id: visit.owner_id,
    at: visit.created_at,
    payload: { start: visit.start },
  });
  if (!visit.outcome) return;
  addEvent({
    kind: 'visit_outcome_recorded',
    actor_id: visit.assignee_id,
    at: getVisitEndMs(visit),
    payload: { start: visit.start, outcome: visit.outcome, note: visit.outcome_note },
  });
}
