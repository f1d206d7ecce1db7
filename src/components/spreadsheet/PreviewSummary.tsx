import { getColumnTitle, joinNames, shortenCell } from './describeRow';
import type { PreviewProps } from './usePreview';
import { groupBy } from '../../budget/collections';
import { toSearchKey } from '../../budget/names';
import { useTranslation } from '../../i18n/useTranslation';
import { namesBothPeople } from '../../services/spreadsheet/matchPeople';
import { Panel } from '../common/layout';
import { Note } from '../common/Note';
import { Text } from '../common/Text';

const MAX_NAME_COUNT = 4;

export function PreviewSummary({ preview }: PreviewProps) {
  const { table, settings, rows, selectedRows, additions, target } = preview;
  const { t } = useTranslation();
  const [firstPerson] = target.people;
  const categoryNames = additions.categories.map(({ name }) => name);
  const unusedTitles = settings.roles.flatMap((role, index) =>
    role === 'ignored' && table.rows.some(({ cells }) => cells[index])
      ? getColumnTitle(t, table, index)
      : [],
  );

  return (
    <Panel testID="spreadsheet-summary">
      <Text variant="strong" role="status">
        {t('spreadsheet.summary', { selected: selectedRows.length, count: rows.length })}
      </Text>
      <Note>
        {t(target.items.length > 0 ? 'spreadsheet.keepsItems' : 'spreadsheet.tapToCorrect')}
      </Note>
      {preview.isEveryIntervalAssumed && <Note>{t('spreadsheet.assumedMonthly')}</Note>}
      {unusedTitles.length > 0 && (
        <Note>
          {t('spreadsheet.unusedColumns', {
            count: unusedTitles.length,
            names: joinNames(t, unusedTitles, MAX_NAME_COUNT),
          })}
        </Note>
      )}
      {categoryNames.length > 0 && (
        <Note>
          {t('spreadsheet.newCategories', {
            count: categoryNames.length,
            names: joinNames(t, categoryNames, MAX_NAME_COUNT),
          })}
        </Note>
      )}
      {additions.people.map(({ id, name }) => (
        <Note key={id}>
          {id === firstPerson.id
            ? t('spreadsheet.renamedPerson', { name, current: firstPerson.name })
            : t('spreadsheet.newPerson', { name })}
        </Note>
      ))}
      <ReassignmentNote preview={preview} />
    </Panel>
  );
}

/** Names the people in the list whose items go to the household's first person. */
function ReassignmentNote({ preview: { selectedRows, target } }: PreviewProps) {
  const { t } = useTranslation();
  const [firstPerson] = target.people;
  const spellings = new Set(
    selectedRows
      .filter(({ person }) => person === firstPerson)
      .map(({ draft }) => draft.personName),
  );
  const namesByKey = groupBy(
    [...spellings].filter((name) => name && !namesBothPeople(name)),
    toSearchKey,
  );
  const otherNames = [...namesByKey]
    .filter(([key]) => key !== toSearchKey(firstPerson.name))
    .map(([, [name]]) => shortenCell(name));
  if (otherNames.length === 0) return null;

  const names = joinNames(t, otherNames, MAX_NAME_COUNT);
  const sentences: string[] = [t('spreadsheet.reassigned', { names, person: firstPerson.name })];
  if (namesByKey.size > 1 && !target.canAddPerson)
    sentences.push(t('spreadsheet.reassignedWithoutPro'));
  return <Note>{sentences.join(' ')}</Note>;
}
