import { expect } from '@playwright/test';
import type { Phone } from './Phone';

/** At this x, a 390-point window shows the second column, outside the edge-scrolling zone. */
const NEXT_COLUMN_X = 325;

export function getColumnCards(phone: Phone, stageName: string) {
  return phone.page.getByRole('group', { name: stageName, exact: true }).getByTestId('board-card');
}

/** Presses the card until it is lifted, and returns the pointer's y. */
export async function startCardDrag({ page }: Phone, title: string) {
  const card = page.getByTestId('board-card').filter({ hasText: title });
  await card.hover({ position: { x: 215, y: 55 } });
  const { y } = await card.boundingBox();
  await page.mouse.down();
  await expect(page.getByTestId('dragged-card')).toBeVisible();
  return y + 55;
}

export async function dragOverNextColumn(phone: Phone, title: string) {
  const pointerY = await startCardDrag(phone, title);
  await phone.page.mouse.move(NEXT_COLUMN_X, pointerY, { steps: 8 });
}

export async function moveCardWithSheet(phone: Phone, title: string, stageName: string) {
  await phone.tap(`Move ${title} to…`);
  await phone.page.getByRole('radio', { name: stageName }).click();
}

export async function openBoardCard(phone: Phone, title: string) {
  await phone.page.getByTestId('board-card').getByText(title).click();
  await phone.getTab('History').waitFor();
}
