import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { decode as decodeHtmlEntities } from 'html-entities';
import { read, type ParsingOptions, type WorkBook } from 'xlsx';

import { unescapeCsvText } from './csvEscaping';
import { decompressArchive } from './decompressArchive';
import { extractWorkbookStream } from './extractWorkbookStream';
import { ImportError } from './ImportError';
import { MAX_ROW_COUNT } from './limits';
import { DELIMITERS, suggestDelimiter, type Delimiter } from './suggestDelimiter';

export interface TextOptions {
  /** A WHATWG encoding label. The default is UTF-8, and a byte order mark overrides it. */
  encoding?: string;
  delimiter?: Delimiter;
}

export interface ParsedWorkbook {
  workbook: WorkBook;
  delimiter: Delimiter | null;
  /** Reverses the format's escaping that SheetJS leaves in a cell. */
  unescapeCell: (cell: string) => string;
}

const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

// PDF, RTF, vCard, iCalendar and JSON, all of which SheetJS would read as rows of text.
const OTHER_DOCUMENT_START = /^\s*(?:%PDF-|\{\\rtf|BEGIN:V|(?:\[\s*)?[{[]\s*")/;
const MARKUP_START = /^\s*<(?:[?!]|(?:html|head|meta|style|body|div|p|h\d|table|workbook|svg)\b)/i;
const DELIMITER_DECLARATION = /^"?sep=(.)"?[,;\t]*(?:\r\n|\r|\n)/i;

const PARSING_OPTIONS: ParsingOptions = {
  // Without `raw`, the name "May 5" becomes a date.
  raw: true,
  // A sheet can declare a million rows and fill five.
  sheetRows: MAX_ROW_COUNT * 2,
  dense: true,
  cellFormula: false,
  cellHTML: false,
};

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function readBinaryWorkbook(bytes: Uint8Array): ParsedWorkbook {
  return {
    workbook: read(bytes, { ...PARSING_OPTIONS, type: 'array' }),
    delimiter: null,
    unescapeCell: (cell) => cell,
  };
}

function parseText(text: string): WorkBook {
  return read(text, { ...PARSING_OPTIONS, type: 'string' });
}

/** An unclosed quoted cell would silently absorb the rows below it. */
function hasUnclosedQuote(text: string, delimiter: Delimiter): boolean {
  const lastQuotedCell = text.match(new RegExp(`(?:^|[${delimiter}\r\n])(?:"[^"]*"?)+`, 'g'))?.at(-1) ?? '';
  const quoteCount = lastQuotedCell.split('"').length - 1;
  return quoteCount % 2 === 1;
}

function readTextWorkbook(bytes: Uint8Array, { encoding = 'utf-8', ...options }: TextOptions): ParsedWorkbook {
  const text = legacyHookDecode(bytes, encoding);
  if (text.includes('\0') || OTHER_DOCUMENT_START.test(text)) {
    throw new ImportError('unreadable', 'bytes contain neither a workbook nor delimited text');
  }
  if (text.includes('\uFFFD')) {
    throw new ImportError('unknownEncoding', `decoding with encoding ${encoding} produced replacement characters`);
  }
  if (MARKUP_START.test(text)) {
    return {
      workbook: parseText(text.trimStart()),
      delimiter: null,
      unescapeCell: (cell) => decodeHtmlEntities(cell, { scope: 'strict' }),
    };
  }

  const declaredDelimiter = DELIMITER_DECLARATION.exec(text)?.[1];
  const body = text.replace(DELIMITER_DECLARATION, '');
  const delimiter =
    options.delimiter ?? DELIMITERS.find((candidate) => candidate === declaredDelimiter) ?? suggestDelimiter(body);
  if (hasUnclosedQuote(body, delimiter)) throw new ImportError('unreadable', 'text has an unclosed quoted cell');

  // Unlike the FS option, a declaration also stops SheetJS from taking a first cell of "ID" or "TABLE" for a signature.
  return { workbook: parseText(`sep=${delimiter}\n${body}`), delimiter, unescapeCell: unescapeCsvText };
}

/** Parses `bytes` by their content, since school systems often give HTML or text the extension .xls. */
export function readWorkbook(bytes: Uint8Array, options: TextOptions): ParsedWorkbook {
  try {
    if (hasSignature(bytes, ZIP_SIGNATURE)) return readBinaryWorkbook(decompressArchive(bytes));
    if (hasSignature(bytes, XLS_SIGNATURE)) return readBinaryWorkbook(extractWorkbookStream(bytes));
    return readTextWorkbook(bytes, options);
  } catch (cause) {
    if (cause instanceof ImportError) throw cause;
    throw new ImportError('unreadable', 'bytes could not be parsed as a workbook', { cause });
  }
}
