import { useRootSelector } from '../../hooks/store';
import { starters } from '../../i18n/texts/starters';
import { useTranslation } from '../../i18n/useTranslation';
import { selectPeople } from '../../store/selectors/household';
import type { Person } from '../../types/household';

/** The starter name is a pronoun, which a sentence has to inflect. */
const hasStarterName = ({ name }: Person) =>
  Object.values(starters).some(({ person }) => person === name);

/** Returns a function that says who owes whom. A positive amount is owed by the second person. */
export function useDebtText() {
  const { t } = useTranslation();
  const [first, second] = useRootSelector(selectPeople);
  return (cents: number): string => {
    if (cents === 0 || !first || !second) return t('split.even');
    const [debtor, creditor] = cents > 0 ? [second, first] : [first, second];
    if (hasStarterName(debtor)) return t('split.youOwe', { to: creditor.name });
    if (hasStarterName(creditor)) return t('split.owesYou', { from: debtor.name });
    return t('split.owes', { from: debtor.name, to: creditor.name });
  };
}
