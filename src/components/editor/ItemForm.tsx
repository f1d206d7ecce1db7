import { useTranslation } from 'react-i18next';

import { BookingModeField } from './BookingModeField';
import { IntervalFields } from './IntervalFields';
import { PresetSuggestions } from './PresetSuggestions';
import { SchedulePreview } from './SchedulePreview';
import { StartDateField } from './StartDateField';
import type { ItemFormProps } from './useItemForm';
import { canSpread } from '../../budget/interval';
import { getDefaultCategoryKey, getDefaultMode } from '../../budget/newItem';
import { useRootStore } from '../../hooks/store';
import { selectStarterCategory } from '../../store/selectors/categories';
import { ITEM_KINDS, type ItemKind } from '../../types/item';
import { CategoryField } from '../categories/CategoryField';
import { Column, Half, Wrap } from '../common/layout';
import { Segmented } from '../common/Segmented';
import { FormAmount, FormText } from '../forms/FormFields';

interface Props extends ItemFormProps {
  isNew: boolean;
}

/** The fields that every item needs, for real items and a scenario's own alike. */
export function ItemForm({ form, isNew }: Props) {
  const { control, values, set } = form;
  const { t } = useTranslation();
  const store = useRootStore();

  /** A new item takes the other kind's defaults, unless the user has chosen a category. */
  function changeKind(kind: ItemKind) {
    if (!isNew || kind === values.kind) return set({ kind });
    const defaultId = (of: ItemKind) =>
      selectStarterCategory(store.getState(), getDefaultCategoryKey(of)).id;
    const categoryId =
      values.categoryId === defaultId(values.kind) ? defaultId(kind) : values.categoryId;
    set({ kind, categoryId, yearlyMode: getDefaultMode(kind, form.schedule) });
  }

  return (
    <>
      <Segmented
        label={t('items.facet.kind')}
        options={ITEM_KINDS.map((value) => ({
          value,
          label: t(`common.kind.${value}`),
          testID: `item-kind-${value}`,
        }))}
        value={values.kind}
        onChange={changeKind}
      />
      <Column>
        <FormText control={control} name="name" label={t('forms.name')} testID="item-name" />
        {isNew && <PresetSuggestions form={form} />}
      </Column>
      <Wrap $rowGap="md">
        <Half style={values.amount.length > 10 && { flexBasis: '100%' }}>
          <FormAmount
            control={control}
            name="amount"
            label={t('forms.amount')}
            testID="item-amount"
          />
        </Half>
        <Half>
          <StartDateField form={form} />
        </Half>
      </Wrap>
      <IntervalFields form={form} />
      {canSpread(form.schedule) && <BookingModeField form={form} />}
      <SchedulePreview form={form} />
      <CategoryField value={values.categoryId} onChange={(categoryId) => set({ categoryId })} />
    </>
  );
}
