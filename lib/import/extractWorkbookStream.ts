import { CFB } from 'xlsx';

import { ImportError } from './ImportError';

// A record is a 16-bit type, a 16-bit length and its data ([MS-XLS] section 2.1.4).
const RECORD_HEADER_BYTES = 4;
/** Ends the workbook's global records and each sheet. The types below it are records that always have data. */
const EOF_RECORD_TYPE = 0x0a;

/** Returns whether the records lead to a final EOF record. Zero padding can follow it. */
function hasValidRecords(stream: Uint8Array): boolean {
  const view = new DataView(stream.buffer, stream.byteOffset, stream.length);
  let isAfterEof = false;
  let offset = 0;
  while (offset + RECORD_HEADER_BYTES <= stream.length) {
    const type = view.getUint16(offset, true);
    const length = view.getUint16(offset + 2, true);
    if (type < EOF_RECORD_TYPE && length === 0) break;
    isAfterEof = type === EOF_RECORD_TYPE;
    offset += RECORD_HEADER_BYTES + length;
  }
  return isAfterEof;
}

/**
 * Returns the stream of an XLS file that holds its sheets, or throws. SheetJS can loop forever on misaligned records,
 * and on damage to the other streams, which hold document properties. XLS has no checksum to reveal an altered cell.
 */
export function extractWorkbookStream(bytes: Uint8Array): Uint8Array {
  const container: unknown = CFB.read(bytes, { type: 'array' });
  // Excel 95 names the stream "Book".
  const entry: { content: ArrayLike<number> } | null = CFB.find(container, '/Workbook') ?? CFB.find(container, '/Book');
  const stream = new Uint8Array(entry?.content ?? []);
  if (!hasValidRecords(stream)) throw new ImportError('unreadable', 'the Workbook stream is missing or damaged');
  return stream;
}
