import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppDispatch, AppStore } from '../store';
import type { RootState } from '../store/rootReducer';
import { selectFormat, selectThisMonth, selectToday } from '../store/selectors/household';

export const useRootDispatch = useDispatch.withTypes<AppDispatch>();
export const useRootSelector = useSelector.withTypes<RootState>();
export const useRootStore = useStore.withTypes<AppStore>();

export const useFormat = () => useRootSelector(selectFormat);
export const useToday = () => useRootSelector(selectToday);
export const useThisMonth = () => useRootSelector(selectThisMonth);
