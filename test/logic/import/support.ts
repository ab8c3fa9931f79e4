import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { utils, write } from 'xlsx';

import { parsePlayerRows } from '@/lib/import/parsePlayerRows';
import { readSpreadsheet } from '@/lib/import/readSpreadsheet';
import { suggestColumnMapping } from '@/lib/import/suggestColumnMapping';

export function readFixture(fileName) {
  return new Uint8Array(readFileSync(join(__dirname, '../../fixtures/rosters', fileName)));
}

export function encodeText(text, encoding = 'utf8') {
  return new Uint8Array(Buffer.from(text, encoding));
}

export function buildWorkbook(rowsBySheetName, { bookType = 'xlsx', hiddenSheetNames = [] } = {}) {
  const workbook = utils.book_new();
  for (const [sheetName, rows] of Object.entries(rowsBySheetName)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), sheetName);
  }
  for (const sheetName of hiddenSheetNames) utils.book_set_sheet_visibility(workbook, sheetName, 1);
  return new Uint8Array(write(workbook, { type: 'array', bookType, compression: true }));
}

export function importFile(bytes, options) {
  const { rows } = readSpreadsheet(bytes, options);
  return parsePlayerRows(rows, suggestColumnMapping(rows), []);
}

export function matchImportError(code) {
  return expect.objectContaining({ name: 'ImportError', code });
}
