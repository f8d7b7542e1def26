import type { LeadSource } from '@/domain/board/cardInput';
import { getOnboardingCardId } from '@/domain/board/onboarding';
import { createMovePayload } from '@/domain/board/stageMoves';
import type { Card, Stage } from '@/domain/documents';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import type { SeedData } from './SeedData';
import { getSampleCardId, type SampleCompany } from './sampleCompany';
import { addSampleNotes } from './sampleNotes';

const STAGE_DURATION_MS = 26 * HOUR_MS;

interface SampleCard {
  customer: keyof SampleCompany['customers'];
  owner: keyof SampleCompany['users'];
  title: string;
  description: string;
  dollars: number;
  source: LeadSource | null;
  stageIndex: number;
  daysInStage: number;
}

const SALES_CARDS: SampleCard[] = [
  {
    customer: 'marcus',
    owner: 'maya',
    title: 'Leaking outdoor faucet',
    description: 'The faucet by the garage drips all day. Would like a quote this week.',
    dollars: 350,
    source: 'call',
    stageIndex: 0,
    daysInStage: 0,
  },
  {
    customer: 'nora',
    owner: 'grace',
    title: 'Gas line for new range',
    description: 'Switching from electric to gas. The range arrives on the 20th.',
    dollars: 1300,
    source: 'website',
    stageIndex: 0,
    daysInStage: 1,
  },
  {
    customer: 'dana',
    owner: 'maya',
    title: 'Water heater replacement',
    description: 'The tank is leaking at the base. Wants a 50-gallon gas replacement.',
    dollars: 2850,
    source: 'website',
    stageIndex: 1,
    daysInStage: 2,
  },
  {
    customer: 'owen',
    owner: 'luis',
    title: 'Whole-house repipe',
    description: 'Galvanized pipes from 1962, with low pressure upstairs.',
    dollars: 8400,
    source: 'referral',
    stageIndex: 1,
    daysInStage: 8,
  },
  {
    customer: 'harold',
    owner: 'maya',
    title: 'Furnace replacement',
    description: 'The furnace shuts off after a few minutes. It is 22 years old.',
    dollars: 4200,
    source: 'call',
    stageIndex: 1,
    daysInStage: 4,
  },
  {
    customer: 'priya',
    owner: 'grace',
    title: 'Kitchen drain repair',
    description: 'The sink backs up whenever the dishwasher runs.',
    dollars: 640,
    source: 'text',
    stageIndex: 1,
    daysInStage: 1,
  },
  {
    customer: 'tom',
    owner: 'maya',
    title: 'Tankless upgrade',
    description: 'Runs out of hot water most mornings.',
    dollars: 3900,
    source: 'referral',
    stageIndex: 2,
    daysInStage: 3,
  },
  {
    customer: 'elena',
    owner: 'dev',
    title: 'Sewer line repair',
    description: 'Roots in the line between the house and the street.',
    dollars: 5600,
    source: 'call',
    stageIndex: 2,
    daysInStage: 9,
  },
  {
    customer: 'imani',
    owner: 'luis',
    title: 'Furnace igniter and tune-up',
    description: 'No heat since last night.',
    dollars: 480,
    source: 'call',
    stageIndex: 3,
    daysInStage: 1,
  },
  {
    customer: 'wes',
    owner: 'dev',
    title: 'Shower valve replacement',
    description: 'The guest shower only runs cold.',
    dollars: 720,
    source: 'website',
    stageIndex: 3,
    daysInStage: 3,
  },
];

const ONBOARDING_CARDS = SALES_CARDS.filter(({ stageIndex }) => stageIndex === 3).map(
  (card, index) => ({ ...card, source: null, stageIndex: index, daysInStage: 1 }),
);

export function addSampleCards(sample: SampleCompany): void {
  const getCardId = (card: SampleCard): string => getSampleCardId(sample.customers[card.customer]);
  for (const card of SALES_CARDS) addSampleCard(sample, getCardId(card), sample.sales.stages, card);
  for (const card of ONBOARDING_CARDS) {
    addSampleCard(sample, getOnboardingCardId(getCardId(card)), sample.onboarding.stages, card);
  }
  addSampleNotes(sample);
}

function addSampleCard(
  { seed, customers, users, nowMs }: SampleCompany,
  id: string,
  stages: Stage[],
  fields: SampleCard,
): void {
  const stage = stages[fields.stageIndex];
  if (!stage) throw new Error(`stageIndex ${fields.stageIndex} of card ${id} is out of range`);
  const enteredAtMs = nowMs - fields.daysInStage * DAY_MS - HOUR_MS;
  const card = seed.add('cards', {
    id,
    owner_id: users[fields.owner].id,
    board_id: stage.board_id,
    stage_id: stage.id,
    customer_id: customers[fields.customer].id,
    title: fields.title,
    description: fields.description,
    value_cents: fields.dollars * 100,
    source: fields.source,
    stage_entered_at: enteredAtMs,
    created_at: enteredAtMs - fields.stageIndex * STAGE_DURATION_MS,
  });
  addStageHistory(seed, card, stages.slice(0, fields.stageIndex + 1));
}

/** Adds the card's creation in the first of `stages`, and a move to each later one. */
function addStageHistory(seed: SeedData, card: Card, stages: Stage[]): void {
  for (const [index, stage] of stages.entries()) {
    const at = card.created_at + index * STAGE_DURATION_MS;
    const previousStage = stages[index - 1];
    seed.add('history_events', {
      card_id: card.id,
      actor_id: card.owner_id,
      kind: previousStage ? 'stage_moved' : 'card_created',
      payload: previousStage
        ? createMovePayload({ stage_entered_at: at - STAGE_DURATION_MS }, previousStage, stage)
        : { stage_name: stage.name, source: card.source },
      at,
      created_at: at,
    });
  }
}
