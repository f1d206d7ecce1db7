import { createContext, type ReactNode, use, useState } from 'react';

const PressedKeyContext = createContext<string | undefined>(undefined);
const SetPressedKeyContext = createContext<(routeKey?: string) => void>(() => undefined);

/** Shares the route key of the tab under the finger, without a render of the navigator. */
export function PressedTabProvider({ children }: { children: ReactNode }) {
  const [pressedKey, setPressedKey] = useState<string>();
  return (
    <SetPressedKeyContext value={setPressedKey}>
      <PressedKeyContext value={pressedKey}>{children}</PressedKeyContext>
    </SetPressedKeyContext>
  );
}

export const usePressedTabKey = () => use(PressedKeyContext);
export const useSetPressedTabKey = () => use(SetPressedKeyContext);
