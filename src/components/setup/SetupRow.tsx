import { memo } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import type { SetupValues } from './useSetupForm';
import { shiftMonth } from '../../budget/calendar';
import { canSpread, getCycleLength } from '../../budget/interval';
import { space } from '../../constants/tokens';
import { useFormat, useThisMonth } from '../../hooks/store';
import { useCategory } from '../../hooks/useCategory';
import type { RecurringItem } from '../../types/item';
import { MonthField } from '../calendar/CalendarFields';
import { Card } from '../common/Card';
import { Disc } from '../common/Icon';
import { Fill, Row, Wrap } from '../common/layout';
import { Text } from '../common/Text';
import { FormAmount } from '../forms/FormFields';

interface Props {
  control: Control<SetupValues>;
  draft: RecurringItem;
  at: number;
}

/** Typing an amount ticks the row. */
export const SetupRow = memo(function SetupRow({ control, draft, at }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = useThisMonth();
  const { color, icon } = useCategory(draft.categoryId);
  const { value: schedule } = draft.schedules[0];
  const isTicked = useWatch({ control, name: `rows.${at}.amount` }).trim() !== '';
  const { field: dueMonth, fieldState } = useController({ control, name: `rows.${at}.dueMonth` });

  return (
    <Frame flush testID="setup-row">
      <Wrap $rowGap="sm">
        <Name>
          <Disc color={color} icon={isTicked ? 'checkmark' : icon} size={36} />
          <Fill>
            <Text variant="strong">{draft.name}</Text>
            <Text variant="small" tone="secondary">
              {format.interval(schedule)}
            </Text>
          </Fill>
        </Name>
        <Amount>
          <FormAmount control={control} name={`rows.${at}.amount`} label={draft.name} hideLabel />
        </Amount>
      </Wrap>
      {isTicked && canSpread(schedule) && (
        <MonthField
          label={t('setup.nextDue')}
          value={dueMonth.value || thisMonth}
          blank={dueMonth.value ? undefined : t('forms.chooseMonth')}
          min={thisMonth}
          max={shiftMonth(thisMonth, Math.min(getCycleLength(schedule), 11))}
          error={fieldState.error?.message}
          onChange={dueMonth.onChange}
        />
      )}
    </Frame>
  );
});

const Frame = styled(Card)`
  padding: ${space.sm}px 10px;
  gap: ${space.sm}px;
`;

const Name = styled(Row)`
  flex: 3 1 190px;
`;

const Amount = styled.View`
  flex: 1 1 112px;
`;
