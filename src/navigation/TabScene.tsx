import { type ComponentType, createContext, createElement, type ReactNode, use } from 'react';

import { Coverable } from '../components/common/Coverable';
import { PressGuard } from '../components/common/PressGuard';
import { useIsActiveRoute } from '../hooks/useIsActiveRoute';

export interface TabWrapperProps {
  isInFront: boolean;
  children?: ReactNode;
}

/** Lets an entry point supply `freezeOnBlur` where react-native-screens does not. */
export const TabWrapperContext = createContext<ComponentType<TabWrapperProps>>(
  ({ children }) => children,
);

export function TabScene({ children }: { children: ReactNode }) {
  const isInFront = useIsActiveRoute();
  return (
    <Coverable isCovered={!isInFront}>
      {createElement(use(TabWrapperContext), { isInFront }, children)}
      {isInFront && <PressGuard />}
    </Coverable>
  );
}
