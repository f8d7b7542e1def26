import { useCallback, useState } from 'react';
import { useIsScreenFocused } from '@/components/common/layout/useIsScreenFocused';
import { useLocalValue } from './useLocalValue';

/** A composer's text, stored under `key` so that it survives leaving the screen and a restart. */
export function useDraft(key: string): [string, (text: string) => void] {
  // A controlled input needs its new value in the same render, before SQLite has it.
  const [edit, setEdit] = useState<{ key: string; text: string } | null>(null);
  const isFocused = useIsScreenFocused();
  // Reading each keystroke back would render the composer a second time.
  const [storedText, storeText] = useLocalValue<string>(getDraftValueKey(key), {
    isPaused: isFocused && edit?.key === key,
  });

  // The same thread can be open again above this screen, and edit or send the draft there.
  const [previousStoredText, setPreviousStoredText] = useState(storedText);
  if (storedText !== previousStoredText) {
    setPreviousStoredText(storedText);
    // The first value after a pause is this screen's own edit, or older if storing that failed.
    if (!isFocused && previousStoredText !== undefined) setEdit(null);
  }

  const setText = useCallback(
    (text: string) => {
      setEdit({ key, text });
      void storeText(text || null);
    },
    [key, storeText],
  );
  return [edit?.key === key ? edit.text : (storedText ?? ''), setText];
}

export function getDraftValueKey(key: string): string {
  return `draft:${key}`;
}
