import { type ReactNode, startTransition, useEffect, useState } from 'react';

import { waitForNextPaint } from './waitForNextPaint';

/** Draws what begins out of view just after the rest of the screen, which so opens sooner. */
export function DeferredContent({ children }: { children: ReactNode }) {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => void waitForNextPaint().then(() => startTransition(() => setDrawn(true))), []);
  return isDrawn ? children : null;
}
