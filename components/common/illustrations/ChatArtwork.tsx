import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '@/constants/colors';

export function ChatArtwork(): ReactElement {
  return (
    <>
      <Path
        d="M62 34h78a18 18 0 0 1 18 18v28a18 18 0 0 1-18 18H82l-20 16V98a18 18 0 0 1-18-18V52a18 18 0 0 1 18-18Z"
        fill={COLORS.violet600}
      />
      <Path d="M66 57h68" stroke={COLORS.white} strokeWidth={7} />
      <Path d="M66 75h42" stroke={COLORS.violet300} strokeWidth={7} />
      <Path
        d="M122 84h58a18 18 0 0 1 18 18v22a18 18 0 0 1-18 18v16l-20-16h-38a18 18 0 0 1-18-18v-22a18 18 0 0 1 18-18Z"
        fill={COLORS.white}
      />
      <Path d="M132 113h.1m19 0h.1m19 0h.1" stroke={COLORS.violet500} strokeWidth={11} />
      <Circle cx={182} cy={48} r={17} fill={COLORS.yellow} />
      <Circle cx={182} cy={43} r={5} fill={COLORS.violet900} />
      <Path d="M173 57a9 7 0 0 1 18 0Z" fill={COLORS.violet900} />
      <Circle cx={74} cy={140} r={15} fill={COLORS.green} />
      <Circle cx={74} cy={135.5} r={4.5} fill={COLORS.white} />
      <Path d="M66 148a8 6 0 0 1 16 0Z" fill={COLORS.white} />
    </>
  );
}
