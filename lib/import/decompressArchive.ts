import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import sum from 'lodash/sum';
import xor from 'lodash/xor';

import { ImportError } from './ImportError';

/** 5,000 rows of 60 columns are about 8 MB of XLSX markup. */
export const MAX_UNCOMPRESSED_BYTES = 16 * 1024 * 1024;

const WORKSHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;
const WORKSHEET_TAIL_BYTES = 4096;
const VALUE_FROM_ROW_10000 = /<c r="[A-Z]+\d{5,}"[^>]*><(?:v|is)>/;

// The record layouts are in sections 4.3.12 and 4.3.16 of the ZIP format's APPNOTE.TXT.
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46, checksumOffset: 16, fieldLengthOffsets: [28, 30, 32] };
const END_RECORD = { signature: 0x06054b50, length: 22, directoryStartOffset: 16 };

function readUncompressedSize(archive: Uint8Array): number {
  let byteCount = 0;
  unzipSync(archive, {
    filter: ({ originalSize }) => {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

/** Returns whether every sheet of an XLSX file ends far past the row limit, which SheetJS takes seconds to reveal. */
function hasOnlyLongWorksheets(entries: Unzipped): boolean {
  const tails = Object.keys(entries)
    .filter((path) => WORKSHEET_PATH.test(path))
    .map((path) => strFromU8(entries[path].subarray(-WORKSHEET_TAIL_BYTES)));
  return tails.length > 0 && tails.every((tail) => VALUE_FROM_ROW_10000.test(tail));
}

/** Returns the CRC-32 that the central directory records for each entry. Neither fflate nor SheetJS reads it. */
function readChecksums(archive: Uint8Array): number[] {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.length);
  let endOffset = archive.length - END_RECORD.length;
  while (view.getUint32(endOffset, true) !== END_RECORD.signature) endOffset--;

  const checksums: number[] = [];
  let offset = view.getUint32(endOffset + END_RECORD.directoryStartOffset, true);
  while (view.getUint32(offset, true) === DIRECTORY_HEADER.signature) {
    checksums.push(view.getUint32(offset + DIRECTORY_HEADER.checksumOffset, true));
    const fieldLengths = DIRECTORY_HEADER.fieldLengthOffsets.map((fieldOffset) =>
      view.getUint16(offset + fieldOffset, true),
    );
    offset += DIRECTORY_HEADER.length + sum(fieldLengths);
  }
  return checksums;
}

/**
 * Returns a verified copy of a ZIP `archive` with uncompressed entries, or throws. SheetJS's own decompression can loop
 * forever on damaged data, or return altered text.
 */
export function decompressArchive(archive: Uint8Array): Uint8Array {
  const byteCount = readUncompressedSize(archive);
  if (byteCount > MAX_UNCOMPRESSED_BYTES) {
    throw new ImportError(
      'tooManyRows',
      `archive must expand to at most ${MAX_UNCOMPRESSED_BYTES} bytes, declares ${byteCount}`,
    );
  }

  const entries = unzipSync(archive);
  if (hasOnlyLongWorksheets(entries)) throw new ImportError('tooManyRows', 'every sheet has at least 10,000 rows');

  const uncompressedArchive = zipSync(entries, { level: 0 });
  if (xor(readChecksums(archive), readChecksums(uncompressedArchive)).length > 0) {
    throw new ImportError('unreadable', 'an entry of archive does not match its CRC-32');
  }
  return uncompressedArchive;
}
