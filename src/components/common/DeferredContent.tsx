import { type ReactNode, startTransition, useEffect, useState } from 'react';

import { waitForNextPaint } from './waitForNextPaint';

/** Mounts `children` after the first paint. For content that starts outside the viewport. */
export function DeferredContent({ children }: { children: ReactNode }) {
  const [isMounted, setMounted] = useState(false);
  useEffect(() => void waitForNextPaint().then(() => startTransition(() => setMounted(true))), []);
  return isMounted ? children : null;
}
