import type { SeedFields } from '@/dev/seed/SeedData';
import type { Company } from '@/dev/seed/company';
import type { Card, User } from '@/domain/documents';

/** By default the card is Maya's, in the first Sales stage. */
export function seedCard(
  { seed, sales, users }: Company,
  fields: Partial<SeedFields<'cards'>> = {},
) {
  return seed.add('cards', {
    owner_id: users.maya.id,
    board_id: sales.board.id,
    stage_id: getSalesStageId({ sales }, 'New lead'),
    title: 'Water heater',
    stage_entered_at: Date.now(),
    ...fields,
  });
}

export function seedNote({ seed }: Company, card: Card, author: User, body = 'Bring a drain pan') {
  return seed.add('notes', { card_id: card.id, owner_id: author.id, author_id: author.id, body });
}

export function getSalesStageId({ sales }: Pick<Company, 'sales'>, stageName: string) {
  const stage = sales.stages.find(({ name }) => name === stageName);
  if (!stage) throw new Error(`The Sales board has no stage named ${stageName}`);
  return stage.id;
}
