import type { CategoryTopic } from './categoryKeywords';
import { PALETTE, UNCATEGORISED_COLOR } from './palette';
import type { CategoryIcon, StarterKey } from '../types/category';

/** The categories of a new household. Each one's key is also its id. */
export const STARTER_CATEGORIES: Record<StarterKey, { color: string; icon: CategoryIcon }> = {
  housing: { color: PALETTE.orange, icon: 'home' },
  utilities: { color: PALETTE.yellow, icon: 'flash' },
  insurance: { color: PALETTE.blue, icon: 'shield-checkmark' },
  transport: { color: PALETTE.turquoise, icon: 'bus' },
  communication: { color: PALETTE.sky, icon: 'wifi' },
  subscriptions: { color: PALETTE.purple, icon: 'play-circle' },
  health: { color: PALETTE.lime, icon: 'barbell' },
  family: { color: PALETTE.pink, icon: 'people' },
  finance: { color: PALETTE.indigo, icon: 'card' },
  work: { color: PALETTE.green, icon: 'briefcase' },
  uncategorised: { color: UNCATEGORISED_COLOR, icon: 'pricetag' },
};

const TOPIC_STYLES: Record<CategoryTopic, { icon: CategoryIcon }> = {
  ...STARTER_CATEGORIES,
  pets: { icon: 'paw' },
  giving: { icon: 'heart' },
  food: { icon: 'restaurant' },
};

export const getTopicIcon = (topic: CategoryTopic): CategoryIcon => TOPIC_STYLES[topic].icon;
