import { type Context, createContext, type ReactNode, use } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { getMonth } from '../budget/calendar';
import type { Format } from '../i18n/format';
import type { AppDispatch, AppStore } from '../store';
import type { RootState } from '../store/rootReducer';
import { selectFormat, selectToday } from '../store/selectors/household';
import type { Day } from '../types/calendar';

export const useRootDispatch = useDispatch.withTypes<AppDispatch>();
export const useRootSelector = useSelector.withTypes<RootState>();
export const useRootStore = useStore.withTypes<AppStore>();

const FormatContext = createContext<Format | undefined>(undefined);
const TodayContext = createContext<Day | undefined>(undefined);

/** Provides the two values that nearly every row reads, so that it needs no subscription for them. */
export function FormatAndTodayProvider({ children }: { children: ReactNode }) {
  return (
    <FormatContext value={useRootSelector(selectFormat)}>
      <TodayContext value={useRootSelector(selectToday)}>{children}</TodayContext>
    </FormatContext>
  );
}

function useProvidedValue<Value>(context: Context<Value | undefined>): Value {
  const value = use(context);
  if (!value) throw new Error('useFormat and useToday require a FormatAndTodayProvider ancestor.');
  return value;
}

export const useFormat = () => useProvidedValue(FormatContext);
export const useToday = () => useProvidedValue(TodayContext);
export const useThisMonth = () => getMonth(useToday());
