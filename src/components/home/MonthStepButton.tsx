import { memo } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { IconButton } from '../common/IconButton';

interface Props {
  step: -1 | 1;
  isDisabled: boolean;
  onStep(step: number): void;
}

export const MonthStepButton = memo(function MonthStepButton({ step, isDisabled, onStep }: Props) {
  const { t } = useTranslation();
  const isBack = step < 0;
  return (
    <IconButton
      icon={isBack ? 'chevron-back' : 'chevron-forward'}
      label={t(isBack ? 'forms.previousMonth' : 'forms.nextMonth')}
      disabled={isDisabled}
      testID={isBack ? 'month-prev' : 'month-next'}
      onPress={() => onStep(step)}
    />
  );
});
