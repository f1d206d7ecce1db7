import { createContext, use } from 'react';

import type { Feedback } from '../../services/feedback';

export const FeedbackContext = createContext<Feedback | undefined>(undefined);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useFeedback requires a FeedbackContext ancestor.');
  return feedback;
}
