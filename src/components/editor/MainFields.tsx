import { memo, useCallback } from 'react';
import { useWatch } from 'react-hook-form';

import { getBookingMode } from './buildItem';
import { DueDateField } from './DueDateField';
import { ItemPreview } from './ItemPreview';
import { isBlankDraft } from './itemValues';
import { PresetSuggestions } from './PresetSuggestions';
import type { ItemFormProps } from './useItemForm';
import { canSpread } from '../../budget/interval';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectDefaultCategoryId } from '../../store/selectors/categories';
import { CategoryField } from '../categories/CategoryField';
import { Column, Half, Wrap } from '../common/layout';
import { Segmented } from '../common/Segmented';
import { FormText } from '../forms/FormFields';
import { HalfWidthAmount } from '../forms/HalfWidthAmount';
import { ScheduleField } from '../schedule/ScheduleField';

/** The fields that every item shows. */
export function MainFields({ form, autoFocus }: ItemFormProps & { autoFocus?: boolean }) {
  const { t } = useTranslation();
  const { schedule } = form.choices;
  return (
    <>
      <Column>
        <FormText
          control={form.control}
          name="name"
          label={t('forms.name')}
          autoFocus={autoFocus}
          testID="item-name"
        />
        {isBlankDraft(form.item) && <PresetSuggestions form={form} />}
      </Column>
      <Wrap $rowGap="md">
        <HalfWidthAmount control={form.control} name="amount" testID="item-amount" />
        <Half>
          <DueDateField form={form} testID="item-start" />
        </Half>
      </Wrap>
      <Column $gap="sm">
        <ScheduleField value={schedule} onChange={(picked) => form.choose({ schedule: picked })} />
        {canSpread(schedule) && <BookingModeField form={form} />}
        <ItemPreview form={form} />
      </Column>
      <SuggestedCategoryField form={form} />
    </>
  );
}

function BookingModeField({ form }: ItemFormProps) {
  const { t } = useTranslation();
  return (
    <Segmented
      label={t('editor.bookingMode')}
      options={(['spread', 'due'] as const).map((value) => ({
        value,
        label: t(`editor.mode.${value}`),
        testID: `item-mode-${value}`,
      }))}
      value={getBookingMode(form)}
      onChange={(bookingMode) => form.choose({ bookingMode })}
    />
  );
}

const MemoizedCategoryField = memo(CategoryField);

/** Follows the typed name until the user chooses a category. */
function SuggestedCategoryField({ form: { control, choices, choose } }: ItemFormProps) {
  const name = useWatch({ control, name: 'name' });
  const value = useRootSelector(
    (state) => choices.categoryId ?? selectDefaultCategoryId(state, name, choices.kind),
  );
  const chooseCategory = useCallback((categoryId: string) => choose({ categoryId }), [choose]);
  return <MemoizedCategoryField value={value} onChange={chooseCategory} />;
}
