import { household, TODAY } from './builders';
import { fakeServices } from './fakes/services';
import { runAppWith } from './runningApp';
import { createLocale } from '../dev/standIns/locale';
import { buildPreview, collectAdditions } from '../src/services/spreadsheet/preview';
import { readFileTables } from '../src/services/spreadsheet/readTables';
import { selectImportTarget } from '../src/store/selectors/spreadsheet';
import { importSpreadsheet } from '../src/store/thunks/spreadsheet';

/** The app on a phone that is set to `localeTag`, in that region's language and currency. */
export function runAppInRegion(localeTag, items = [], tables = {}, device = {}) {
  const locale = createLocale(localeTag);
  const stored = household(items, tables);
  const settings = {
    ...stored.settings,
    language: locale.languageCode,
    currency: locale.currencyCode ?? 'EUR',
    ...tables.settings,
  };
  return runAppWith({ ...stored, settings }, device, { ...fakeServices(), locale });
}

/** The preview of a file with `content`, and the action that confirms it with every default. */
export async function previewFile(app, content, { today = TODAY, ...settings } = {}) {
  const bytes = new Uint8Array(Buffer.from(content));
  const [table] = await readFileTables({ size: bytes.length, read: async () => bytes });
  const target = { ...selectImportTarget(app.state()), today };
  const session = { id: app.services.newId(), now: `${TODAY}T12:00:00.000Z` };
  const preview = buildPreview(table, { roles: table.roles, ...settings }, target, session);
  const selectedRows = preview.rows.filter(({ item, exclusion }) => item && !exclusion);
  const additions = collectAdditions(selectedRows, target);
  return { ...preview, ...additions, selectedRows, action: importSpreadsheet(additions) };
}

/** The bytes that `exportAction` hands to the share sheet. */
export async function captureExport(app, exportAction) {
  let shared;
  app.services.files.share = async (_, bytes) => {
    shared = Buffer.from(bytes);
  };
  await app.dispatch(exportAction);
  return shared;
}
