import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '@/constants/colors';

export function ReviewsArtwork(): ReactElement {
  return (
    <>
      <Path
        d="M62 56h116a18 18 0 0 1 18 18v50a18 18 0 0 1-18 18h-72l-22 18v-18H62a18 18 0 0 1-18-18V74a18 18 0 0 1 18-18Z"
        fill={COLORS.white}
      />
      <Path
        d="M120 24 129.4 43.1 150.4 46.1 135.2 60.9 138.8 81.9 120 72 101.2 81.9 104.8 60.9 89.6 46.1 110.6 43.1Z"
        fill={COLORS.yellow}
        stroke={COLORS.yellow}
        strokeWidth={6}
      />
      <Path
        d="M70 70 73.5 77.1 81.4 78.3 75.7 83.9 77.1 91.7 70 88 62.9 91.7 64.3 83.9 58.6 78.3 66.5 77.1Z"
        fill={COLORS.violet500}
        stroke={COLORS.violet500}
        strokeWidth={4}
      />
      <Path
        d="M170 70 173.5 77.1 181.4 78.3 175.7 83.9 177.1 91.7 170 88 162.9 91.7 164.3 83.9 158.6 78.3 166.5 77.1Z"
        fill={COLORS.violet500}
        stroke={COLORS.violet500}
        strokeWidth={4}
      />
      <Path d="M112 53v2m16-2v2m-15 9q7 6 14 0" stroke={COLORS.violet900} strokeWidth={3.5} />
      <Path d="M70 109h100m-82 16h64" stroke={COLORS.violet100} strokeWidth={7} />
    </>
  );
}
