import type { Board, FieldsOf } from '@/domain/documents';

export interface BoardTemplate extends FieldsOf<'boards'> {
  stages: Pick<FieldsOf<'stages'>, 'name' | 'kind'>[];
}

/** The boards of a new organisation. */
export const DEFAULT_BOARDS: Record<Board['kind'], BoardTemplate> = {
  sales: {
    name: 'Sales',
    kind: 'sales',
    position: 0,
    stages: [
      { name: 'New lead', kind: 'open' },
      { name: 'Visit booked', kind: 'open' },
      { name: 'Quote sent', kind: 'open' },
      { name: 'Won', kind: 'won' },
      { name: 'Lost', kind: 'lost' },
    ],
  },
  onboarding: {
    name: 'Onboarding',
    kind: 'onboarding',
    position: 1,
    stages: [
      { name: 'Welcome', kind: 'open' },
      { name: 'Work scheduled', kind: 'open' },
      { name: 'Complete', kind: 'won' },
    ],
  },
};
