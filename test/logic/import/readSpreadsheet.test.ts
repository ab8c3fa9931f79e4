import { MAX_FILE_BYTES } from '@/lib/import/limits';
import { readSpreadsheet } from '@/lib/import/readSpreadsheet';
import { DELIMITERS } from '@/lib/import/suggestDelimiter';

import { buildWorkbook, encodeText, importFile, matchImportError, readFixture } from './support';

const roster = [
  ['Name', 'Gender'],
  ['Zoë Berg', 'F'],
];

function readText(text, options) {
  return readSpreadsheet(encodeText(text), options);
}

describe('delimited text', () => {
  it.each(DELIMITERS.flatMap((delimiter) => ['\n', '\r\n', '\r'].map((lineEnd) => [delimiter, lineEnd])))(
    'reads the delimiter %j with the line end %j',
    (delimiter, lineEnd) => {
      const text = roster.map((row) => row.join(delimiter) + lineEnd).join('');

      expect(readText(text)).toEqual({ rows: roster, sheetNames: [], sheetName: null, delimiter });
    },
  );

  it.each([
    ['decimal commas and no header', 'Berg, Zoë;4,5\nRuiz, Ana;2,0', ['Ruiz, Ana', '2,0']],
    ['commas in its titles', 'Year 7, PE\nAutumn, 2027\nName;Level\nAna;4', ['Ana', '4']],
    ['semicolons in its values', 'Name,Days\nTom,Mon;Tue\nAna,Mon;Fri', ['Ana', 'Mon;Fri']],
    ['one column of unquoted Last, First names', 'Name\nBerg, Zoë\nRuiz, Ana', ['Ruiz, Ana']],
    ['a space before its quoted cells', '"Sex", "Name"\n"F", "Ana"', ['F', 'Ana']],
    ['a formula that protects text', 'Name\n="007"', ['007']],
    ['a first cell that resembles markup', '<b>Ann</b>,F\nTom,M', ['Tom', 'M']],
  ])('reads a file with %s', (_title, text, expectedLastRow) => {
    expect(readText(text).rows.at(-1)).toEqual(expectedLastRow);
  });

  it("prefers the organiser's delimiter to a declared one", () => {
    expect(readText('sep=;\nAna;F|4', { delimiter: '|' }).rows).toEqual([['Ana;F', '4']]);
  });
});

describe('workbooks', () => {
  it.each(['xlsx', 'xls', 'ods', 'xlml', 'html'])('reads the format %s', (bookType) => {
    expect(readSpreadsheet(buildWorkbook({ Roster: roster }, { bookType })).rows).toEqual(roster);
  });

  it('reads a table that starts away from the first cell', () => {
    const bytes = buildWorkbook({ Roster: [[], [], ...roster.map((row) => [null, null, ...row])] });

    expect(importFile(bytes).rowResults).toMatchObject([{ rowIndex: 3, player: { name: 'Zoë Berg' } }]);
  });

  it('prefers a roster to a cover sheet', () => {
    const spreadsheet = readSpreadsheet(buildWorkbook({ Cover: [['Read this first']], Roster: roster }));

    expect(spreadsheet).toEqual({
      rows: roster,
      sheetNames: ['Cover', 'Roster'],
      sheetName: 'Roster',
      delimiter: null,
    });
  });

  it('prefers a roster with genders to a cover sheet with the label Name', () => {
    const bytes = buildWorkbook({ Cover: [['Name', 'Spring cup'], ['Main hall']], Roster: roster });

    expect(readSpreadsheet(bytes).sheetName).toBe('Roster');
  });

  it('prefers a visible sheet', () => {
    const bytes = buildWorkbook({ Old: roster, Current: roster }, { hiddenSheetNames: ['Old'] });

    expect(readSpreadsheet(bytes).sheetName).toBe('Current');
  });

  it('reads the sheet that the organiser chose', () => {
    const bytes = buildWorkbook({ '7A': roster, '7B': [['Tom']] });

    expect(readSpreadsheet(bytes, { sheetName: '7B' }).rows).toEqual([['Tom']]);
  });

  it('decodes the entities of an HTML table', () => {
    const bytes = encodeText('<table><tr><td>Ren&eacute; O&#39;Wei&szlig; &#x141;</td></tr></table>');

    expect(importFile(bytes).players[0].name).toBe("René O'Weiß Ł");
  });
});

describe('refusals', () => {
  it.each([
    ['RTF', '{\\rtf1 Ann}'],
    ['JSON', '[{"name":"Ann"}]'],
    ['a vCard', 'BEGIN:VCARD\nFN:Ann\nEND:VCARD'],
    ['a web page without a table', '<!DOCTYPE html><html><body>Sign in</body></html>'],
    ['an unclosed quotation mark, which would merge rows', 'Name,Gender\n"Ann,F\nTom,M\n'],
  ])('gives unreadable for %s', (_title, text) => {
    expect(() => readText(text)).toThrow(matchImportError('unreadable'));
  });

  it('gives unreadable for a truncated XLS file', () => {
    const bytes = readFixture('libreoffice_biff8.xls').slice(0, 3000);

    expect(() => readSpreadsheet(bytes)).toThrow(matchImportError('unreadable'));
  });

  it('gives fileTooLarge one byte past the limit', () => {
    expect(() => readSpreadsheet(new Uint8Array(MAX_FILE_BYTES + 1))).toThrow(matchImportError('fileTooLarge'));
  });

  it('gives tooManyRows for a file longer than the rows that are read', () => {
    expect(() => readText('Ann\n'.repeat(50_000))).toThrow(matchImportError('tooManyRows'));
  });
});
