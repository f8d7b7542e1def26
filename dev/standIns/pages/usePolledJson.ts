import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 500;

/** Returns the latest JSON response of `url`; null before the first one. */
export function usePolledJson<Data>(url: string): Data | null {
  const [data, setData] = useState<Data | null>(null);
  useEffect(() => {
    const timer = setInterval(
      async () => setData(await (await fetch(url)).json()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [url]);
  return data;
}
