import deburr from 'lodash/deburr';

/** `name` is ambiguous: a first name beside "Apellidos", a last name beside "Prénom", and otherwise a full name. */
const NAME_ROLES = ['fullName', 'name', 'person', 'firstName', 'lastName', 'secondLastName'] as const;

/** `unused` is a common roster column that is not imported. It still helps to find the header row. */
export type ColumnRole = (typeof NAME_ROLES)[number] | 'gender' | 'strength' | 'unused';

const MAX_HEADER_LENGTH = 120;

function buildPattern(...alternatives: string[]): RegExp {
  return new RegExp(`^(?:${alternatives.join('|')})$`);
}

// These patterns match one lower-case word without accents. Their lines are English, Spanish, French and German.
const PERSON_WORD = buildPattern(
  '(student|pupil|player|participant|member|learner|athlete|attendee|guest|camper|employee|kid)s?|child(ren)?|person|stu',
  '(alumn[oa]|estudiante|participante|miembro|integrante|invitad[oa]|nin[oa]|persona)s?|jugador(a|as|es)?|alumnado',
  '(eleve|etudiante?|joueur|joueuse|membre|enfant|apprenante?|adherente?|licenciee?|invitee?|personne)s?',
  '(schuler|schueler|spieler|teilnehmer)(s|in|innen)?|teilnehmende|mitglied(er)?|kind(er|es)?',
);
const FILLER_WORD = buildPattern(
  'what|is|your|the|of|and|or|s|please|enter|legal|preferred|official|chosen',
  'cual|es|tu|su|del?|el|la|los|y|o|as?',
  'quel|est|votre|ton|du|l|d|et|e|usage|usuel',
  'wie|ist|lautet|dein|ihr|des|der|und|in|innen',
);
const GENDER_WORD = buildPattern('gender|sex', 'genero|sexo', 'genre|sexe', 'geschlecht|geschl');
const STRENGTH_WORD = buildPattern(
  'strength|skills?|level|skilllevel|rating|ability|proficiency',
  'fuerza|nivel|habilidad|destreza|valoracion',
  'force|niveau|competence|habilete',
  '(spiel)?(starke|staerke|niveau)|leistung(sniveau|sstufe|sstarke)?|konnen|fahigkeit',
);
// "Grade level" and "Nivel educativo" are school years, and "Skills quiz" is a mark.
const NON_STRENGTH_WORD = buildPattern(
  'grade|year|class|quiz|assignment',
  'curso|grado|educativo',
  'classe|scolaire',
  'klasse',
);

// These patterns match a whole header, joined without its person and filler words.
const NAME = 'names?|nombres?|noms?|namen';
const FIRST_NAME =
  '(first|given|christian)(names?)?|forenames?|fname|primernombre|nombrepila|prenom[s1]?|vor(namen?)?|rufname';
const LAST_NAME = [
  'last(names?)?|familynames?|surnames?|lname',
  '(primer|1er|1)?apellidos?(paterno|1)?|(ap)?paterno',
  'nom(famille|naissance)',
  // WebUntis exports the last name as "longName".
  '(nach|familien|zu)namen?|longname',
].join('|');
const HEADER_PATTERNS: [ColumnRole, RegExp][] = [
  ['name', buildPattern(NAME)],
  ['firstName', buildPattern(FIRST_NAME)],
  ['lastName', buildPattern(LAST_NAME)],
  ['secondLastName', buildPattern('(segundo|2o?|2do)apellido|apellido(materno|2)|(ap)?materno')],
  [
    'fullName',
    buildPattern(
      '(full|display|complete|vollstandiger|voller|anzeige)name|nombrecompleto|nomcomplet',
      `(${FIRST_NAME}|${LAST_NAME}|${NAME}){2}`,
    ),
  ],
  ['gender', buildPattern('mfx?|fm|malefemale|femalemale|boygirl|girlboy|hf|mwd?|wm')],
  [
    'unused',
    buildPattern(
      'id|no|number|timestamp|email(address)?|username|phone',
      'team|(team)?points|groups?|class|grade|age|date(birth)?|dob|notes|status',
      'numero|marcatemporal|correo(electronico)?|telefono',
      'equipo|puntos(equipo)?|grupo|clase|curso|edad|fecha(nacimiento)?|estado',
      'horodateur|courriel|telephone|equipe|groupe|classe|datenaissance',
      'nr|nummer|zeitstempel|telefon|mannschaft|gruppe|klasse|alter|geburtsdatum',
    ),
  ],
];

/** Within a form's question, such as "Please type your full name below". */
const FULL_NAME_PHRASE = /\byour (full|first (and|&) last) name/i;

/** Splits "givenName", "GIVEN_NAME" and "Given name (required)" into the same words. */
function splitWords(header: string): string[] {
  const spacedHeader = deburr(header)
    .replace(/\(.*?\)|\[.*?\]|[ºª]/gs, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2');
  return spacedHeader.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
}

/** Returns what a column headed `header` holds, or null when the header is not a known one. */
export function classifyHeader(header: string): ColumnRole | null {
  if (header.length > MAX_HEADER_LENGTH) return null;

  const words = splitWords(header);
  const hasWord = (pattern: RegExp): boolean => words.some((word) => pattern.test(word));
  const key = words.filter((word) => !PERSON_WORD.test(word) && !FILLER_WORD.test(word)).join('');
  if (key === '') return hasWord(PERSON_WORD) ? 'person' : null;

  const match = HEADER_PATTERNS.find(([, pattern]) => pattern.test(key));
  if (match) return match[0];
  // A compound such as "Spielername" or "studentname".
  if (PERSON_WORD.test(key.replace(/name$/, ''))) return 'name';
  if (FULL_NAME_PHRASE.test(header)) return 'fullName';
  if (hasWord(GENDER_WORD)) return 'gender';
  if (hasWord(STRENGTH_WORD)) return hasWord(NON_STRENGTH_WORD) ? 'unused' : 'strength';
  return null;
}

/** Returns whether `header` says that it describes the player, as "Child's name" does and "Your name" does not. */
export function hasPersonWord(header: string): boolean {
  return splitWords(header).some((word) => PERSON_WORD.test(word));
}

export function isNameRole(role: ColumnRole | null): boolean {
  return NAME_ROLES.some((nameRole) => nameRole === role);
}
