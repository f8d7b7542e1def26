export const MIN_TOUCH_TARGET = 44;
export const SCREEN_PADDING = 16;
export const CARD_GAP = 10;
export const FLOATING_ACTION_BUTTON_SIZE = 56;

/** Minimum bottom padding of a tab's list, which clears the tab bar and the "+" button. */
export const LIST_BOTTOM_INSET = 166;

export const RADII = {
  iconTile: 13,
  input: 16,
  bubble: 20,
  card: 22,
  header: 26,
  sheet: 30,
  pill: 999,
} as const;

/** Style objects, because NativeWind does not compile shadow classes to `boxShadow`. */
export const SHADOWS = {
  card: { boxShadow: '0px 2px 10px #2814640F' },
  raised: { boxShadow: '0px 8px 24px #2814641F' },
  docked: { boxShadow: '0px -4px 16px #28146414' },
  button: { boxShadow: '0px 4px 10px #5428BE38' },
  floating: { boxShadow: '0px 6px 16px #5428BE61' },
  drag: { boxShadow: '0px 14px 28px #1E0A5A4D' },
} as const;
