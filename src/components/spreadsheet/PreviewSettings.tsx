import { View } from 'react-native';

import { ColumnsSheet } from './ColumnsSheet';
import { getColumnTitle, joinNames } from './describeRow';
import type { PreviewProps } from './usePreview';
import { isSameName } from '../../budget/names';
import { useFormat } from '../../hooks/store';
import type { DateOrder, DecimalSign } from '../../i18n/region';
import { useTranslation } from '../../i18n/useTranslation';
import { COLUMN_ROLES, type ColumnRole } from '../../types/spreadsheet';
import { getRowPosition, ListRow, type ListRowProps } from '../common/ListRow';
import { usePresent } from '../common/OverlayHost';
import { useOptionPicker } from '../common/useOptionPicker';

interface Props extends PreviewProps {
  /** Set if the workbook has more than one list. */
  onChooseSheet?(): void;
}

/** How the table was read. A convention is shown only if the table left it open. */
export function PreviewSettings({ preview, onChooseSheet }: Props) {
  const { table, settings, assumedDateOrder, assumedDecimalSign, changeSettings } = preview;
  const { adoptableCurrency, adoptedCurrency, adoptCurrency } = preview;
  const { t } = useTranslation();
  const present = usePresent();
  const pickOption = useOptionPicker();
  const { currency, region } = useFormat();

  const describeOrder = (order: DateOrder) => t(`spreadsheet.dateOrder.${order}`);
  const describeSign = (sign: DecimalSign) =>
    t(`spreadsheet.decimalSign.${sign === '.' ? 'point' : 'comma'}`);

  function describeColumns(): string {
    const mappings = COLUMN_ROLES.filter(
      (role) => role !== 'ignored' && settings.roles.includes(role),
    ).map((role) => {
      const title = getColumnTitle(t, table, settings.roles.indexOf(role));
      const meaning = t(`spreadsheet.role.${role}`);
      return isSameName(title, meaning) ? meaning : `${title} → ${meaning}`;
    });
    return joinNames(t, mappings, 2);
  }

  async function editColumns() {
    const roles = await present<readonly ColumnRole[]>((close) => (
      <ColumnsSheet table={table} initialRoles={settings.roles} onClose={close} />
    ));
    if (roles && roles !== settings.roles) changeSettings({ roles });
  }

  async function chooseDateOrder() {
    const orders = [...new Set<DateOrder>(['dmy', 'mdy', region.dateOrder])];
    const options = orders.map((value) => ({ value, label: describeOrder(value) }));
    const dateOrder = await pickOption(t('spreadsheet.dateOrder.title'), options, assumedDateOrder);
    if (dateOrder) changeSettings({ dateOrder });
  }

  async function chooseDecimalSign() {
    const options = (['.', ','] as const).map((value) => ({ value, label: describeSign(value) }));
    const decimalSign = await pickOption(
      t('spreadsheet.decimalSign.title'),
      options,
      assumedDecimalSign,
    );
    if (decimalSign) changeSettings({ decimalSign });
  }

  const rows: ListRowProps[] = [];
  if (onChooseSheet) {
    rows.push({
      title: t('spreadsheet.sheet'),
      detail: table.sheetName,
      testID: 'spreadsheet-sheet',
      onPress: onChooseSheet,
    });
  }
  rows.push({
    title: t('spreadsheet.columns'),
    detail: describeColumns(),
    testID: 'spreadsheet-columns',
    onPress: editColumns,
  });
  if (assumedDateOrder) {
    rows.push({
      title: t('spreadsheet.dateOrder.title'),
      detail: describeOrder(assumedDateOrder),
      testID: 'spreadsheet-date-order',
      onPress: chooseDateOrder,
    });
  }
  if (assumedDecimalSign) {
    rows.push({
      title: t('spreadsheet.decimalSign.title'),
      detail: describeSign(assumedDecimalSign),
      testID: 'spreadsheet-decimal-sign',
      onPress: chooseDecimalSign,
    });
  }
  if (adoptableCurrency) {
    rows.push({
      title: t('spreadsheet.useCurrency', { currency: adoptableCurrency }),
      detail: t('spreadsheet.useCurrencyDetail', {
        currency: adoptableCurrency,
        current: currency,
      }),
      hasChevron: false,
      isChecked: adoptedCurrency !== undefined,
      testID: 'spreadsheet-currency',
      onPress: () => adoptCurrency(adoptedCurrency ? undefined : adoptableCurrency),
    });
  }

  return (
    <View>
      {rows.map((row, index) => (
        <ListRow
          key={row.testID}
          position={getRowPosition(index, rows.length)}
          hasChevron
          {...row}
        />
      ))}
    </View>
  );
}
