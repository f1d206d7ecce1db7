import { useCallback, useMemo, useState } from 'react';

import { groupBy } from '../../budget/collections';
import { isKnownCurrency } from '../../constants/currencies';
import { useRootStore } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { createFormat } from '../../i18n/format';
import type { ItemDraft } from '../../services/spreadsheet/draft';
import {
  buildPreview,
  collectAdditions,
  type PreviewRow,
} from '../../services/spreadsheet/preview';
import type { TableSettings } from '../../services/spreadsheet/tableLayout';
import { selectImportTarget } from '../../store/selectors/spreadsheet';
import type { Table } from '../../types/spreadsheet';

/** The other currency in which more rows are than can be added as they stand. */
function findListCurrency(rows: readonly PreviewRow[]): string | undefined {
  const problems = rows.flatMap((row) => row.problems).filter(({ type }) => type === 'currency');
  const validRowCount = rows.filter(({ item }) => item).length;
  return [...groupBy(problems, ({ value = '' }) => value)].find(
    ([currency, { length }]) => isKnownCurrency(currency) && length > validRowCount,
  )?.[0];
}

/** The preview of `table`, with the user's changes to it. */
export function usePreview(table: Table) {
  const { newId, clock, locale } = useServices();
  const store = useRootStore();
  // A snapshot, so that the closing screen does not list the added items as duplicates.
  const [household] = useState(() => selectImportTarget(store.getState()));
  const [session] = useState(() => ({ id: newId(), now: clock.now().toISOString() }));
  const [settings, setSettings] = useState<TableSettings>({ roles: table.roles });
  const [adoptedCurrency, adoptCurrency] = useState<string>();
  const [corrections, setCorrections] = useState<Record<number, Partial<ItemDraft>>>({});
  const [ticks, setTicks] = useState<Record<number, boolean>>({});

  const target = useMemo(() => {
    if (!adoptedCurrency) return household;
    return {
      ...household,
      format: createFormat(household.format.language, adoptedCurrency, locale),
    };
  }, [household, adoptedCurrency, locale]);
  const preview = useMemo(
    () => buildPreview(table, settings, target, session),
    [table, settings, target, session],
  );
  const rows = useMemo(
    () =>
      preview.rows.map((row) => {
        const correction = corrections[row.index];
        return correction ? preview.correctRow(row, correction) : row;
      }),
    [preview, corrections],
  );

  const tickRow = useCallback((index: number, isTicked: boolean) => {
    setTicks((current) => ({ ...current, [index]: isTicked }));
  }, []);
  const correctRow = useCallback(
    (index: number, correction: Partial<ItemDraft>) => {
      setCorrections((current) => ({ ...current, [index]: { ...current[index], ...correction } }));
      tickRow(index, true);
    },
    [tickRow],
  );

  const isSelected = ({ item, index, exclusion }: PreviewRow) =>
    item !== undefined && (ticks[index] ?? !exclusion);
  const selectedRows = rows.filter(isSelected);

  return {
    table,
    target,
    settings,
    rows,
    selectedRows,
    additions: collectAdditions(selectedRows, target),
    isEveryIntervalAssumed: preview.isEveryIntervalAssumed,
    assumedDateOrder: preview.assumedDateOrder,
    assumedDecimalSign: preview.assumedDecimalSign,
    adoptedCurrency,
    /** Only a household without items can change its currency here, as nothing is converted. */
    adoptableCurrency:
      household.items.length === 0 ? (adoptedCurrency ?? findListCurrency(rows)) : undefined,
    isChanged: settings.roles !== table.roles || Object.keys(ticks).length > 0,
    isSelected,
    tickRow,
    correctRow,
    adoptCurrency,
    changeSettings: (change: Partial<TableSettings>) =>
      setSettings((current) => ({ ...current, ...change })),
  };
}

export interface PreviewProps {
  preview: ReturnType<typeof usePreview>;
}
