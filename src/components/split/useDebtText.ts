import { useTranslation } from 'react-i18next';

import { useRootSelector } from '../../hooks/store';
import { selectPeople } from '../../store/selectors/household';

/** Returns a function that says who owes whom. A positive amount is owed by the second person. */
export function useDebtText() {
  const { t } = useTranslation();
  const [first, second] = useRootSelector(selectPeople);
  return (cents: number): string => {
    if (cents === 0 || !first || !second) return t('split.even');
    const [debtor, creditor] = cents > 0 ? [second, first] : [first, second];
    return t('split.owes', { from: debtor.name, to: creditor.name });
  };
}
