import { SeedData } from '@/dev/seed/SeedData';
import { addDays, getDay, getInstant } from '@/domain/time';
import { getLeg, getLegKey } from '@/domain/visits/locations';

export const TIMEZONE = 'America/New_York';
/** A Tuesday. */
export const TEST_DAY = '2027-01-12';
const FUTURE_DAY = addDays(getDay(Date.now(), TIMEZONE), 7);

/** Returns the instant of `time`, as in "09:30", on `day` in New York. */
export function parseTime(time: string, day = TEST_DAY) {
  const [hour, minute] = time.split(':').map(Number);
  return getInstant(day, hour * 60 + minute, TIMEZONE);
}

/** Returns the instant of `time` a week from today, for commands that run on the real clock. */
export function parseFutureTime(time: string) {
  return parseTime(time, FUTURE_DAY);
}

let visitCount = 0;

/** Builds a scheduled one-hour visit at `time` on `TEST_DAY`, with coordinates of its own. */
export function buildVisit(time: string, fields = {}) {
  visitCount += 1;
  return new SeedData('org').add('visits', {
    owner_id: 'maya',
    assignee_id: 'maya',
    customer_id: 'customer',
    address: `${visitCount} Test St`,
    lat: 30 + visitCount / 1000,
    lng: -97,
    start: parseTime(time),
    duration_min: 60,
    ...fields,
  });
}

/** Returns a `DrivesByLeg` entry for the drive from `origin` to `destination`. */
export function buildDrive(origin, destination, durationMin: number) {
  return { [getLegKey(getLeg(origin, destination))]: { duration_min: durationMin, path: [] } };
}
