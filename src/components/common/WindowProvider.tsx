import { createContext, type ReactNode, use } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';

const WindowContext = createContext(Dimensions.get('window'));

/** Subscribes to the window's size once. `useWindowDimensions` would in every row and text. */
export function WindowProvider({ children }: { children: ReactNode }) {
  return <WindowContext value={useWindowDimensions()}>{children}</WindowContext>;
}

export const useWindow = () => use(WindowContext);
