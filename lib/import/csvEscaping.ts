// Matches a formula (=1+1, @x) or a value (007, 1-2). Leading apostrophes match too, which makes escaping reversible.
const EVALUATED_TEXT = /^'*(?:[=+\-@]|\d[\d .,:/%e+-]*$)/i;
// Matches ="007", with which other programs protect text, and a quoted cell with a space after its delimiter.
const QUOTED_TEXT = /^(?:=| +)"(.*)"$/;

/** Prefixes an apostrophe to text that a spreadsheet program would run as a formula or convert to a number. */
export function escapeCsvText(text: string): string {
  return EVALUATED_TEXT.test(text) ? `'${text}` : text;
}

/** Reverses `escapeCsvText`, and removes the quotation marks that SheetJS leaves in a cell. */
export function unescapeCsvText(cell: string): string {
  if (cell.startsWith("'") && EVALUATED_TEXT.test(cell)) return cell.slice(1);
  return cell.endsWith('"') ? cell.replace(QUOTED_TEXT, '$1') : cell;
}
