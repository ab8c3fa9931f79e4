import { isAlphabetic } from './cellValues';

// The lines of each word list are English, Spanish, French and German.
const PEOPLE = [
  'students?|pupils?|players?|records?|rows?',
  'alumn[oa]s|estudiantes|jugadores',
  '[ée]lèves|joueurs',
  'schüler|spieler',
].join('|');
const SUMMARY_LABEL = [
  '(grand |sub)?totals?|(class )?average|count|(max )?points( possible)?|(due )?date|end of (report|list)|confidential',
  'promedio|media de la clase|puntos( posibles)?|fecha|n[º°]|número',
  'moyenne( de la classe)?|effectif|points possibles|nombre',
  'summe|(ins)?gesamt|anzahl|durchschnitt|mittelwert|(mögliche )?punkte|datum',
].join('|');
const GENDER_LABEL = ['boys|girls|males|females', 'niñ[oa]s|chic[oa]s', 'garçons|filles', 'jungen|mädchen'].join('|');
const SECTION_LABEL = ['year|grade|class|group', 'curso|clase|grupo', 'classe|groupe', 'klasse|gruppe'].join('|');
const FOOTER_START = [
  '(report )?(printed|generated|exported|created|updated)|(total )?number of|signature',
  'impreso|generado|exportado|total de|firma del?',
  'imprimé|généré|exporté|édité le',
  'gedruckt|erstellt|exportiert|unterschrift',
].join('|');

/** "Page 2" or "Printed 09/01/2027". */
const PAGE_FOOTER = new RegExp(`^(page|página|seite) \\d|^(${FOOTER_START})[ :].*\\d`, 'i');
const ANNOTATION = new RegExp(
  [
    `^([\\d.,]+ )?(${SUMMARY_LABEL}|${GENDER_LABEL})( (der? |d['’])?(${PEOPLE}))?\\s*($|[:=(\\d])`, // Total: 24, 12 girls
    `^\\(?\\d+ (${PEOPLE})`, // 24 pupils
    `^(${SECTION_LABEL}) (\\d|[a-z]$)`, // Year 7, Group B
    `^(${FOOTER_START})($|[ :])`, // Printed on Monday
    ': ', // Teacher: Ms Cole
    '^# |^[-:=_*`]{3}', // A comment, a horizontal rule or a code fence
    '\\d[./-]\\d\\d?[./-]\\d\\d', // A full date
  ].join('|'),
  'i',
);

/**
 * Returns whether a row is a total, a section heading, a gradebook's "Points Possible" or a report's footer. Except in
 * a page footer, text in another column, such as a gender or a team, shows that the row is a player whatever its name.
 */
export function isAnnotationRow(row: string[], name: string, nameColumnIndexes: number[]): boolean {
  if (PAGE_FOOTER.test(name)) return true;
  return ANNOTATION.test(name) && row.every((cell, index) => nameColumnIndexes.includes(index) || !isAlphabetic(cell));
}
