import { selectMonth } from '../store/selectors/months';
import type { Month } from '../types/calendar';
import { useRootSelector } from './store';

export const useMonth = (month: Month) => useRootSelector((state) => selectMonth(state, month));
