export const PRESSED_SCALE = 0.97;

export const DURATIONS_MS = {
  press: 100,
  fade: 150,
  selection: 180,
  save: 200,
  longPress: 300,
  skeletonDelay: 150,
  skeleton: 1200,
} as const;

export const SHEET_SPRING = { damping: 26, stiffness: 280, mass: 1, overshootClamping: true };
