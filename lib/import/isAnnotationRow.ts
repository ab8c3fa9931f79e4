import { isAlphabetic } from './cellValues';

const PEOPLE =
  'students?|pupils?|players?|records?|rows?|alumnos|estudiantes|jugadores|[ée]lèves|joueurs|schüler|spieler';
const SUMMARY_LABEL = [
  '(grand |sub)?totals?|(class )?average|count|(max )?points( possible)?|(due )?date|end of (report|list)|confidential',
  'promedio|media de la clase|puntos( posibles)?|fecha',
  'moyenne( de la classe)?|effectif|points possibles',
  'summe|(ins)?gesamt|anzahl|durchschnitt|mittelwert|(mögliche )?punkte|datum',
].join('|');
const FOOTER_START = [
  '(report )?(printed|generated|exported|created|updated)|(total )?number of',
  'impreso|generado|exportado|total de',
  'imprimé|généré|exporté|édité le',
  'gedruckt|erstellt|exportiert',
].join('|');

const ANNOTATION = new RegExp(
  [
    `^(${SUMMARY_LABEL})( (${PEOPLE}))?\\s*($|[:=(\\d])`,
    `^(${FOOTER_START})[ :]`,
    `^\\(?\\d+ (${PEOPLE})`,
    '^(page|página|seite) \\d',
    // A labelled value ("Teacher: Ms Cole"), a comment, a rule or code fence, or text with a full date.
    ': |^# |^[-=_*`]{3}|\\d[./-]\\d\\d?[./-]\\d\\d',
  ].join('|'),
  'i',
);

/**
 * Returns whether a row is a total, a gradebook's "Points Possible" or a report's footer. Text in another column, such
 * as a gender or a team, shows that the row is a player whatever its name.
 */
export function isAnnotationRow(row: string[], name: string, nameColumnIndexes: number[]): boolean {
  return (
    ANNOTATION.test(name) &&
    !row.some((cell, columnIndex) => !nameColumnIndexes.includes(columnIndex) && isAlphabetic(cell))
  );
}
