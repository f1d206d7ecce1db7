import { useNavigationState, useRoute } from '@react-navigation/native';

/** Unlike being focused, it stays true while an editor is stacked over the tab. */
export function useIsFrontTab(): boolean {
  const { key } = useRoute();
  return useNavigationState((tabs) => tabs.routes[tabs.index]?.key === key);
}
