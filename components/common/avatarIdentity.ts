import type { Tone } from '@/constants/tones';

const AVATAR_TONES: Tone[] = ['accent', 'info', 'success', 'warning', 'danger'];
const HASH_MULTIPLIER = 1501;
const HASH_MODULUS = 1_000_003;

/** Returns the first letters of the first and last word, or '' if `name` has no letters. */
export function getInitials(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

/** Hashes `name`, so that a person has the same tone on every screen. */
export function getAvatarTone(name: string): Tone {
  let hash = 0;
  for (const character of name) {
    hash = (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS;
  }
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'accent';
}
