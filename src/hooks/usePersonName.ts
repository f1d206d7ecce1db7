import { selectPeople } from '../store/selectors/household';
import { useRootSelector } from './store';

export function usePersonName() {
  const people = useRootSelector(selectPeople);
  return (personId: string) => people.find(({ id }) => id === personId)?.name ?? '';
}
