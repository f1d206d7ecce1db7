import { useState } from 'react';
import { View } from 'react-native';

import { getColumnTitle, shortenCell } from './describeRow';
import { useTranslation } from '../../i18n/useTranslation';
import { changeColumnRole } from '../../services/spreadsheet/columnRoles';
import { COLUMN_ROLES, type ColumnRole, type Table } from '../../types/spreadsheet';
import { Button } from '../common/Button';
import { getRowPosition, ListRow } from '../common/ListRow';
import { Note } from '../common/Note';
import { Sheet } from '../common/Sheet';
import { useOptionPicker } from '../common/useOptionPicker';

interface Props {
  table: Table;
  initialRoles: readonly ColumnRole[];
  onClose(roles: readonly ColumnRole[]): void;
}

/** The columns that have any content, each with its first values. */
function listFilledColumns({ rows, roles }: Table) {
  return roles.flatMap((_, index) => {
    const values = rows.map(({ cells }) => cells[index]).filter(Boolean);
    return values.length > 0
      ? { index, examples: shortenCell(values.slice(0, 3).join(' · ')) }
      : [];
  });
}

export function ColumnsSheet({ table, initialRoles, onClose }: Props) {
  const { t } = useTranslation();
  const pickOption = useOptionPicker();
  const [roles, setRoles] = useState(initialRoles);
  const [columns] = useState(() => listFilledColumns(table));
  const close = () => onClose(roles);

  async function chooseRole(index: number) {
    const options = COLUMN_ROLES.map((value) => ({ value, label: t(`spreadsheet.role.${value}`) }));
    const role = await pickOption(getColumnTitle(t, table, index), options, roles[index]);
    if (role) setRoles(changeColumnRole(roles, index, role));
  }

  return (
    <Sheet
      title={t('spreadsheet.columns')}
      footer={<Button label={t('common.done')} testID="sheet-submit" onPress={close} />}
      onClose={close}
    >
      <Note>{t('spreadsheet.columnsHint')}</Note>
      <View>
        {columns.map(({ index, examples }, position) => (
          <ListRow
            key={index}
            position={getRowPosition(position, columns.length)}
            title={getColumnTitle(t, table, index)}
            detail={examples}
            value={t(`spreadsheet.role.${roles[index] ?? 'ignored'}`)}
            valueTone="primary"
            isMuted={roles[index] === 'ignored'}
            hasChevron
            testID="spreadsheet-column"
            onPress={() => chooseRole(index)}
          />
        ))}
      </View>
    </Sheet>
  );
}
