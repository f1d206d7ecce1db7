import { useEffect, useState } from 'react';

import { waitForNextPaint } from './waitForNextPaint';

/** Returns false until the caller's first render is on the screen. */
export function useIsPainted(): boolean {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => void waitForNextPaint().then(() => setPainted(true)), []);
  return isPainted;
}
