export const STARTER_KEYS = [
  'housing',
  'utilities',
  'insurance',
  'transport',
  'communication',
  'subscriptions',
  'health',
  'family',
  'finance',
  'work',
  'uncategorised',
] as const;
export type StarterKey = (typeof STARTER_KEYS)[number];

export const CATEGORY_ICONS = [
  'home',
  'shield-checkmark',
  'flash',
  'bus',
  'play-circle',
  'briefcase',
  'car',
  'wifi',
  'medkit',
  'school',
  'paw',
  'barbell',
  'card',
  'people',
  'heart',
  'water',
  'call',
  'pricetag',
  'flame',
  'tv',
  'musical-notes',
  'newspaper',
  'bicycle',
  'airplane',
  'gift',
  'leaf',
  'restaurant',
  'construct',
  'trending-up',
  'wallet',
] as const;
export type CategoryIcon = (typeof CATEGORY_ICONS)[number];

export const CATEGORY_SORTS = ['name', 'total'] as const;
export type CategorySort = (typeof CATEGORY_SORTS)[number];

export interface Category {
  id: string;
  name: string;
  /** `#RRGGBB`. */
  color: string;
  icon: CategoryIcon;
  /** True for Uncategorised alone, which every household has and cannot delete. */
  isSystem: boolean;
  /** While set, the shown name follows the app's language. A rename clears it. */
  nameKey?: StarterKey;
}
