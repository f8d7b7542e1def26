import { buildTestCompany } from '@/dev/seed/company';
import { DAY_MS } from '@/domain/time';
import { getDaysInStage, getOutcomeStage } from './stages';

const { stages } = buildTestCompany().sales;

test.each([
  [DAY_MS - 1, 0],
  [DAY_MS, 1],
  [7.9 * DAY_MS, 7],
  [-1000, 0],
])('getDaysInStage counts %i ms as %i days', (elapsedMs, expectedDayCount) => {
  expect(getDaysInStage({ stage_entered_at: 0 }, elapsedMs)).toBe(expectedDayCount);
});

test.each([
  ['won', 'Visit booked', 'Won'],
  ['won', 'Lost', 'Won'],
  ['won', 'Won', undefined],
  ['lost', 'New lead', 'Lost'],
  ['follow_up', 'Visit booked', 'Quote sent'],
  ['follow_up', 'Quote sent', undefined],
  ['follow_up', 'Won', 'Quote sent'],
  ['no_show', 'Visit booked', undefined],
])('getOutcomeStage matches outcome %s in %s to %s', (outcome, stageName, expectedStageName) => {
  const currentStage = stages.find(({ name }) => name === stageName);

  expect(getOutcomeStage(stages, currentStage, outcome)?.name).toBe(expectedStageName);
});
