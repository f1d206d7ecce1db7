import { memoByChoices } from './memoByChoices';
import { useTranslation } from '../../i18n/useTranslation';
import { ITEM_KINDS } from '../../types/item';
import { Segmented } from '../common/Segmented';

export const KindField = memoByChoices(['kind'], function KindField({ form }) {
  const { choices, choose } = form;
  const { t } = useTranslation();
  return (
    <Segmented
      label={t('editor.kind')}
      options={ITEM_KINDS.map((value) => ({
        value,
        label: t(`common.kind.${value}`),
        testID: `item-kind-${value}`,
      }))}
      value={choices.kind}
      onChange={(kind) => choose({ kind })}
    />
  );
});
