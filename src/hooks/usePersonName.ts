import { useRootSelector } from './store';
import { selectPeople } from '../store/selectors/household';

export function usePersonName() {
  const people = useRootSelector(selectPeople);
  return (personId: string) => people.find(({ id }) => id === personId)?.name ?? '';
}
