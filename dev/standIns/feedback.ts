import type { Feedback } from '../../src/services/feedback';

/** A browser has no haptics, and its screen reader follows the keyboard focus. */
export const feedback: Feedback = {
  playSelectionHaptic: () => undefined,
  playImpactHaptic: () => undefined,
  moveScreenReaderFocus(view) {
    if (!(view instanceof HTMLElement) || view.closest('[role="dialog"]:focus-within')) return;
    view.tabIndex = -1;
    view.style.outline = 'none';
    view.focus({ preventScroll: true });
  },
};
