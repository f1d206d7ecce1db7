import { useRootSelector } from './store';
import { selectMonth } from '../store/selectors/months';
import type { Month } from '../types/calendar';

export const useMonth = (month: Month) => useRootSelector((state) => selectMonth(state, month));
