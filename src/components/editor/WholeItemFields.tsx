import type { ReactNode } from 'react';

import { hasPlanFields } from './buildItem';
import { EndFields } from './EndFields';
import { KindField } from './KindField';
import { LaterPriceFields } from './LaterPriceFields';
import { MainFields } from './MainFields';
import { OptionalFields } from './OptionalFields';
import { PersonFields } from './PersonFields';
import type { ItemFormProps } from './useItemForm';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectPeople } from '../../store/selectors/household';

interface Props extends ItemFormProps {
  /** Names what is folded away. */
  optionsDetail: string;
  autoFocus?: boolean;
  rows?: ReactNode;
  /** Further optional fields. */
  children?: ReactNode;
}

/** The fields of an item that is described as a whole: a new one, or a scenario's own. */
export function WholeItemFields({ form, optionsDetail, autoFocus, rows, children }: Props) {
  const { t } = useTranslation();
  const hasTwoPeople = useRootSelector(selectPeople).length > 1;
  return (
    <>
      <KindField form={form} />
      <MainFields form={form} autoFocus={autoFocus} />
      {hasTwoPeople && <PersonFields form={form} />}
      <OptionalFields
        form={form}
        title={t('editor.options.title')}
        detail={optionsDetail}
        rows={rows}
      >
        {hasPlanFields(form) && (
          <>
            <EndFields form={form} />
            <LaterPriceFields form={form} />
          </>
        )}
        {!hasTwoPeople && <PersonFields form={form} />}
        {children}
      </OptionalFields>
    </>
  );
}
