const FOCUSABLE_SELECTOR = 'button, input, textarea, [tabindex="0"]';
const THROTTLE_MS = 250;

function markHiddenViewsInert(): void {
  for (const view of document.querySelectorAll<HTMLElement>('[aria-hidden="true"]:not([inert])')) {
    const isDrawn = view.firstElementChild && view.checkVisibility({ visibilityProperty: true });
    if (isDrawn && view.querySelector(FOCUSABLE_SELECTOR)) view.inert = true;
  }
}

/** A browser's Tab key reaches controls that are hidden from screen readers. This keeps it out. */
export function keepFocusOutOfHiddenViews(): void {
  let isScheduled = false;
  new MutationObserver(async (mutations) => {
    for (const { type, target } of mutations) {
      if (type === 'attributes' && target instanceof HTMLElement) target.inert = false;
    }
    if (isScheduled) return;
    isScheduled = true;
    await new Promise((resolve) => setTimeout(resolve, THROTTLE_MS));
    isScheduled = false;
    markHiddenViewsInert();
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['aria-hidden'] });
}
