import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../../constants/tokens';

/** The factor by which `Text` is enlarged: the system's, up to `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
