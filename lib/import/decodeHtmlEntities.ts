const MAX_CODE_POINT = 0x10ffff;

const COMBINING_MARKS = new Map(
  Object.entries({
    grave: '\u0300',
    acute: '\u0301',
    circ: '\u0302',
    tilde: '\u0303',
    uml: '\u0308',
    ring: '\u030A',
    caron: '\u030C',
    cedil: '\u0327',
  }),
);
const CHARACTERS = new Map(
  Object.entries({ szlig: 'ß', aelig: 'æ', AElig: 'Æ', oelig: 'œ', OElig: 'Œ', oslash: 'ø', Oslash: 'Ø', rsquo: '’' }),
);

function decodeEntity(name: string): string | undefined {
  if (name.startsWith('#')) {
    // "#233" becomes "0233" and "#xE9" becomes "0xE9".
    const codePoint = Number(name.replace('#', '0'));
    return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : undefined;
  }
  const combiningMark = COMBINING_MARKS.get(name.slice(1));
  return combiningMark ? name[0] + combiningMark : CHARACTERS.get(name);
}

/** Decodes the numeric and accented-letter entities that occur in names. SheetJS decodes only markup entities. */
export function decodeHtmlEntities(cell: string): string {
  return cell.replace(/&(#?\w+);/g, (entity, name: string) => decodeEntity(name) ?? entity);
}
