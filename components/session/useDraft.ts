import { useCallback, useState } from 'react';
import { useLocalValue } from './useLocalValue';

/** A composer's text, stored under `key` so that it survives leaving the screen and a restart. */
export function useDraft(key: string): [string, (text: string) => void] {
  const [storedText, storeText] = useLocalValue<string>(`draft:${key}`);
  // A controlled input needs its new value in the same render, before SQLite has it.
  const [edit, setEdit] = useState<{ key: string; text: string } | null>(null);
  const setText = useCallback(
    (text: string) => {
      setEdit({ key, text });
      void storeText(text || null);
    },
    [key, storeText],
  );
  return [edit?.key === key ? edit.text : (storedText ?? ''), setText];
}
