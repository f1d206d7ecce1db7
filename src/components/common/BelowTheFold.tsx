import { type ReactNode, startTransition, useEffect, useState } from 'react';

import { nextPaint } from './nextPaint';

/** Draws what begins out of view just after the rest of the screen, which so opens sooner. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => void nextPaint().then(() => startTransition(() => setDrawn(true))), []);
  return isDrawn ? children : null;
}
