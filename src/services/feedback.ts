import type { HostInstance } from 'react-native';

/** The responses to a touch that are not drawn. */
export interface Feedback {
  playSelectionHaptic(): void;
  playImpactHaptic(): void;
  moveScreenReaderFocus(view: HostInstance): void;
}
