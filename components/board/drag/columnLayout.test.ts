import { getColumnIndex, getColumnLayout, getEdgeScrollOffset } from './columnLayout';

const layout = getColumnLayout(390, 5);

test.each([
  [-20, 0],
  [280, 0],
  [310, 1],
  [9000, 4],
])('getColumnIndex maps x = %i to column %i', (contentX, expectedIndex) => {
  expect(getColumnIndex(layout, contentX)).toBe(expectedIndex);
});

test.each([
  ['forward at the right edge', { x: 385, translationX: 200 }, 1],
  ['back at the left edge', { x: 5, translationX: -100 }, -1],
  ['nowhere away from the edges', { x: 200, translationX: 50 }, 0],
  ['nowhere for a card lifted at an edge', { x: 385, translationX: 0 }, 0],
])('getEdgeScrollOffset scrolls %s', (_description, pointer, expectedSign) => {
  expect(Math.sign(getEdgeScrollOffset(layout, 300, pointer, 16) - 300)).toBe(expectedSign);
});

test('getEdgeScrollOffset stops at the last column', () => {
  const pointer = { x: 390, translationX: 200 };

  expect(getEdgeScrollOffset(layout, 0, pointer, 60_000)).toBe(4 * layout.stride);
});
