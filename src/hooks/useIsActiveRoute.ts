import { useNavigationState, useRoute } from '@react-navigation/native';

/** Whether the route is the active one of its own navigator, whatever covers that navigator. */
export function useIsActiveRoute(): boolean {
  const { key } = useRoute();
  return useNavigationState((state) => state.routes[state.index]?.key === key);
}
