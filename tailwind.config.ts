import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { LIGHT_COLORS } from './constants/colors';
import { RADII } from './constants/layout';

function convertToKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

// ThemeView defines one CSS variable per colour token, with the value of the active palette.
const colors = Object.fromEntries(
  Object.keys(LIGHT_COLORS).map((name) => [convertToKebabCase(name), `var(--${name})`]),
);

const borderRadius = Object.fromEntries(
  Object.entries(RADII).map(([name, radius]) => [convertToKebabCase(name), `${radius}px`]),
);

export default {
  content: {
    relative: true,
    files: ['./{app,components,native}/**/*.{ts,tsx}', './dev/preview/**/*.tsx'],
  },
  presets: [nativewindPreset],
  // With the default, 'media', NativeWind throws when it initializes its own colour scheme.
  darkMode: 'class',
  theme: { colors: { ...colors, transparent: 'transparent' }, extend: { borderRadius } },
} satisfies Config;
