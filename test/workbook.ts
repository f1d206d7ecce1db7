import { strToU8, zipSync } from 'fflate';

const NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const DAYS_BEFORE_1970 = 25_569;

function buildCell(value, address) {
  if (value === null) return '';
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  if (value instanceof Date) {
    return `<c r="${address}" s="1"><v>${value.getTime() / 86_400_000 + DAYS_BEFORE_1970}</v></c>`;
  }
  return `<c r="${address}" t="inlineStr"><is><t>${value.replace(/&/g, '&amp;')}</t></is></c>`;
}

function buildSheet(rows) {
  const xmlRows = rows.map((cells, row) => {
    const xmlCells = cells.map((value, column) =>
      buildCell(value, String.fromCharCode(65 + column) + (row + 1)),
    );
    return `<row r="${row + 1}">${xmlCells.join('')}</row>`;
  });
  return `<worksheet><sheetData>${xmlRows.join('')}</sheetData></worksheet>`;
}

/** A minimal .xlsx file. A cell is a string, a number, a `Date` or `null`; at most 26 columns. */
export function buildWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName);
  const declarations = sheets.map(
    ([name], index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="sheet${index}"/>`,
  );
  const relationships = sheets.map(
    (_, index) =>
      `<Relationship Id="sheet${index}" Type="${NAMESPACE}/worksheet" Target="worksheets/${index}.xml"/>`,
  );
  const files = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${NAMESPACE}"><sheets>${declarations.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationships.join('')}</Relationships>`],
    [
      'xl/styles.xml',
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ],
    ...sheets.map(([, rows], index) => [`xl/worksheets/${index}.xml`, buildSheet(rows)]),
  ];
  return zipSync(Object.fromEntries(files.map(([path, xml]) => [path, strToU8(xml)])));
}
