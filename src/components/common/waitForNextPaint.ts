/** Resolves once what has been rendered so far is on the screen. */
export const waitForNextPaint = () =>
  new Promise<void>((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
