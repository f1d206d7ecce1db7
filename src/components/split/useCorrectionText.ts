import type { Settlement } from '../../budget/settlements';
import { useFormat } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';

/** Names the earlier amount and the difference, if the settlement's month has been corrected. */
export function useCorrectionText({ amountCents, calculatedCents, record }: Settlement) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!record || record.calculatedCents === calculatedCents) return undefined;

  // Both figures are relative to the direction in which the settlement is shown.
  const sign = Math.sign(amountCents || record.calculatedCents || calculatedCents);
  const amount = format.money(Math.abs(record.calculatedCents));
  const differenceCents = sign * (calculatedCents - record.calculatedCents);
  return t(amountCents === calculatedCents ? 'split.followed' : 'split.notFollowed', {
    amount: sign * record.calculatedCents < 0 ? t('split.reversed', { amount }) : amount,
    difference: t(differenceCents > 0 ? 'split.more' : 'split.less', {
      amount: format.money(Math.abs(differenceCents)),
    }),
  });
}
