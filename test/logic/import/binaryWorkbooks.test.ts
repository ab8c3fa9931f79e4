import { zipSync } from 'fflate';
import range from 'lodash/range';
import { CFB } from 'xlsx';

import { decompressArchive, MAX_UNCOMPRESSED_BYTES } from '@/lib/import/decompressArchive';
import { readSpreadsheet } from '@/lib/import/readSpreadsheet';

import { buildWorkbook, matchImportError, readFixture } from './support';

const roster = [['Name'], ['Ana Ruiz'], ['Tom Berg']];

function readRowsOrErrorCode(bytes) {
  try {
    return readSpreadsheet(bytes).rows;
  } catch (error) {
    return error.code;
  }
}

describe('ZIP archives', () => {
  const longRows = Array(10_000).fill(['Ana Ruiz']);

  it.each(['xlsx', 'ods'])('reads a damaged %s file unaltered or not at all', (bookType) => {
    const bytes = buildWorkbook({ Roster: roster }, { bookType });

    for (const offset of range(4, bytes.length, 37)) {
      const damagedBytes = bytes.slice().fill(0, offset, offset + 8);

      expect([roster, 'unreadable']).toContainEqual(readRowsOrErrorCode(damagedBytes));
    }
  });

  it('gives unreadable for one altered letter', () => {
    const bytes = Buffer.from(decompressArchive(buildWorkbook({ Roster: roster })));
    bytes.write('I', bytes.indexOf('Ana Ruiz'));

    expect(() => readSpreadsheet(new Uint8Array(bytes))).toThrow(matchImportError('unreadable'));
  });

  it('gives tooManyRows for a small file that expands past the limit', () => {
    const bytes = zipSync({ 'content.xml': new Uint8Array(MAX_UNCOMPRESSED_BYTES + 1) }, { level: 1 });

    expect(() => readSpreadsheet(bytes)).toThrow(matchImportError('tooManyRows'));
  });

  it('gives tooManyRows for a long sheet before parsing it', () => {
    expect(() => decompressArchive(buildWorkbook({ Log: longRows }))).toThrow(matchImportError('tooManyRows'));
  });

  it('reads a roster beside a long sheet', () => {
    expect(readSpreadsheet(buildWorkbook({ Log: longRows, Roster: roster })).rows).toEqual(roster);
  });
});

describe('XLS files', () => {
  const bytes = readFixture('libreoffice_biff8.xls');

  function editStream(path, editContent) {
    const container = CFB.read(Buffer.from(bytes), { type: 'buffer' });
    editContent(CFB.find(container, path).content);
    return new Uint8Array(CFB.write(container, { type: 'buffer' }));
  }

  it('ignores damaged document properties', () => {
    const propertyCountOffset = 52;
    const damagedBytes = editStream('/!SummaryInformation', (content) =>
      content.writeUInt32LE(2 ** 30, propertyCountOffset),
    );

    expect(readSpreadsheet(damagedBytes)).toEqual(readSpreadsheet(bytes));
  });

  it('gives unreadable for zeroed records', () => {
    const damagedBytes = editStream('/Workbook', (content) =>
      content.fill(0, content.length - 300, content.length - 100),
    );

    expect(() => readSpreadsheet(damagedBytes)).toThrow(matchImportError('unreadable'));
  });
});
