import { parseCustomerSearchTerms } from '@/domain/customers/searchTerms';
import type { Card, Customer, Stage } from '@/domain/documents';
import type { StoreReader } from '@/services/store/StoreReader';
import {
  LIMIT_CLAUSE,
  buildSearchCondition,
  type SqlFragment,
} from '@/services/store/sqlFragments';

export interface CardRow extends Card {
  stage: Stage;
  customer: Customer | null;
}

export interface CardFilter {
  /** Matches the title, the description and the customer's details. */
  text?: string;
  ownerId?: string | null;
}

export interface CardTotals {
  cardCount: number;
  valueCents: number;
}

/** Leaves out a card whose stage has not been synced yet. */
export async function joinCardRows(store: StoreReader, cards: Card[]): Promise<CardRow[]> {
  const [stagesById, customersById] = await Promise.all([
    store.getMany(
      'stages',
      cards.map((card) => card.stage_id),
    ),
    store.getMany(
      'customers',
      cards.map((card) => card.customer_id),
    ),
  ]);
  return cards.flatMap((card) => {
    const stage = stagesById.get(card.stage_id);
    const customer = customersById.get(card.customer_id ?? '') ?? null;
    return stage ? { ...card, stage, customer } : [];
  });
}

/** The card that entered the stage last comes first. */
export function listStageCards(
  store: StoreReader,
  stageId: string,
  filter: CardFilter,
  limit: number,
): Promise<Card[]> {
  const { sql, parameters } = buildFilterConditions(filter);
  return store.list(
    'cards',
    `WHERE data ->> 'stage_id' = ? ${sql} ORDER BY data ->> 'stage_entered_at' DESC ${LIMIT_CLAUSE}`,
    [stageId, ...parameters, limit],
  );
}

/** Returns one row for each of `stages` that has a matching card. */
export function listStageTotals(
  store: StoreReader,
  stages: Stage[],
  filter: CardFilter = {},
): Promise<(CardTotals & { stageId: string })[]> {
  const { sql, parameters } = buildFilterConditions(filter);
  return store.query(
    `SELECT data ->> 'stage_id' AS stageId, count(*) AS cardCount,
       total(data ->> 'value_cents') AS valueCents
     FROM cards WHERE data ->> 'stage_id' IN (SELECT value FROM json_each(?)) ${sql}
     GROUP BY data ->> 'stage_id'`,
    [JSON.stringify(stages.map((stage) => stage.id)), ...parameters],
  );
}

export function sumCardTotals(totals: CardTotals[]): CardTotals {
  return {
    cardCount: totals.reduce((sum, { cardCount }) => sum + cardCount, 0),
    valueCents: totals.reduce((sum, { valueCents }) => sum + valueCents, 0),
  };
}

/** Returns conditions on the `cards` table, each of which starts with `AND`. */
export function buildFilterConditions({ text = '', ownerId }: CardFilter): SqlFragment {
  const conditions: SqlFragment[] = parseCustomerSearchTerms(text).map((spellings) => {
    const { sql, parameters } = buildSearchCondition(spellings);
    return {
      sql: `AND (${sql}
        OR data ->> 'customer_id' IN (SELECT id FROM customers WHERE ${sql}))`,
      parameters: [...parameters, ...parameters],
    };
  });
  if (ownerId) conditions.push({ sql: `AND data ->> 'owner_id' = ?`, parameters: [ownerId] });
  return {
    sql: conditions.map((condition) => condition.sql).join(' '),
    parameters: conditions.flatMap((condition) => condition.parameters),
  };
}
