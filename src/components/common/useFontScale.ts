import { useWindow } from './WindowProvider';
import { MAX_FONT_SCALE } from '../../constants/tokens';

const MAX_REGULAR_FONT_SCALE = 1.2;

/** The factor by which `Text` is enlarged: the system's, up to `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  return Math.min(useWindow().fontScale, MAX_FONT_SCALE);
}

/** Whether text is too large for labelled controls to share a line on the narrowest phone. */
export function useHasLargeText(): boolean {
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}
