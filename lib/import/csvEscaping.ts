// Matches a formula (=1+1, @x) or a value (007, 1-2). Leading apostrophes match too, which makes escaping reversible.
const EVALUATED_TEXT = /^'*(?:[=+\-@]|\d[\d .,:/%e+-]*$)/i;

/** Prefixes an apostrophe to text that a spreadsheet program would run as a formula or convert to a number. */
export function escapeCsvText(text: string): string {
  return EVALUATED_TEXT.test(text) ? `'${text}` : text;
}

/** Reverses `escapeCsvText`, and the `="007"` form that other programs write for the same purpose. */
export function unescapeCsvText(cell: string): string {
  if (cell.startsWith("'") && EVALUATED_TEXT.test(cell)) return cell.slice(1);
  if (cell.startsWith('="') && cell.endsWith('"')) return cell.slice(2, -1);
  return cell;
}
