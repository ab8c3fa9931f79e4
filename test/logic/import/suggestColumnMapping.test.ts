import { suggestColumnMapping } from '@/lib/import/suggestColumnMapping';

import { encodeText, importFile } from './support';

const expectedPlayers = [
  { name: 'Ana Ruiz', gender: 'female', strength: 4 },
  { name: 'Tom Berg', gender: 'male', strength: 2 },
];

function importPlayers(text) {
  return importFile(encodeText(text)).players;
}

function importNames(text) {
  return importPlayers(text).map((player) => player.name);
}

describe('headers', () => {
  it.each([
    "Child's full name,Boy/Girl,Ability",
    'PLAYER_NAME,M/F,Tennis level',
    'Pupil,Legal sex,Rating (1-5)',
    'Nombre y apellidos,Sexo,Nivel',
    'Alumno/a,Género,Fuerza',
    '¿Cuál es tu nombre?,GENERO,Nivel de juego',
    "Nom de l'élève,Sexe,Niveau",
    'NOM Prénom,Genre,Force',
    'Schüler*in,Geschlecht,Spielstärke',
    'Vor- und Nachname,m/w,Staerke',
    'Spielername,Geschl.,Leistung',
    'Nimi,Sukupuoli,Taso',
    'Who,Gender,Skill',
    'Please type your first and last name below,Gender,Skill',
  ])('maps %s', (header) => {
    expect(importPlayers(`${header}\nAna Ruiz,F,4\nTom Berg,M,2`)).toEqual(expectedPlayers);
  });

  it.each([
    'Skill,Student Last Name,Sex,Student First Name',
    'Level,Last,Gender,First',
    'Level,Surname,Gender,Name',
    'Nivel,Apellido(s),Sexo,Nombre',
    'Niveau,Nom de famille,Sexe,Prénom',
    'Stärke,Name,Geschlecht,Vorname',
    'Level,Stu Last Name,Stu Gender,Stu First Name',
    'Level,Last Name [Required],Gender,First Name [Required]',
    'Nivel,Ap. Paterno,Sexo,Nombre(s)',
    'Nivel,1º Apellido,Sexo,Nombre',
    'Niveau,Nom de naissance,Sexe,Prénom 1',
    'Niveau,Nom du licencié,Sexe,Prénom du licencié',
    'level,longName,gender,foreName',
  ])('joins the first and last names of %s', (header) => {
    expect(importPlayers(`${header}\n4,Ruiz,F,Ana\n2,Berg,M,Tom`)).toEqual(expectedPlayers);
  });

  it.each(['Name,,Gender,Level', 'Name,,Gender,Level\nFirst,Last,,'])('maps the merged header %j', (header) => {
    expect(importPlayers(`${header}\nAna,Ruiz,F,4\nTom,Berg,M,2`)).toEqual(expectedPlayers);
  });

  it('does not join a column of repeated words without a header', () => {
    expect(importNames('Name,\nAna,Red\nTom,Red')).toEqual(['Ana', 'Tom']);
  });

  it('prefers a filled name column to empty first and last names', () => {
    expect(importNames('Name,First name,Last name\nAna Ruiz,,')).toEqual(['Ana Ruiz']);
  });

  it('does not take student numbers for names', () => {
    expect(importNames('Student,Known as,Sex\n1001,Ana Ruiz,F')).toEqual(['Ana Ruiz']);
  });

  it("prefers the child's name to that of the parent who filled in a form", () => {
    expect(importNames("Your name,Child's name\nEva Holm,Ana Ruiz")).toEqual(['Ana Ruiz']);
  });

  it('joins both Spanish surnames', () => {
    expect(importNames('Primer apellido,Segundo apellido,Nombre\nRuiz,Gil,Ana')).toEqual(['Ana Ruiz Gil']);
  });

  it('does not repeat a first name that the name column contains', () => {
    expect(importNames('Name,First name\nAna Ruiz,Ana')).toEqual(['Ana Ruiz']);
  });

  it.each(['Parent name', 'Team name', 'Username', 'Nombre de usuario', 'Student ID'])('ignores %s', (header) => {
    expect(importNames(`${header},Student\nOther,Ana Ruiz`)).toEqual(['Ana Ruiz']);
  });

  it.each(['Year level', 'Absences', 'Skills quiz'])('does not take %s for strength', (header) => {
    expect(importPlayers(`Name,${header}\nAna Ruiz,5`)[0].strength).toBe(3);
  });

  it('suggests no name column when there is none', () => {
    expect(
      suggestColumnMapping([
        ['Gender', 'Strength'],
        ['F', '4'],
      ]).nameColumnIndexes,
    ).toEqual([]);
  });

  it('does not take clothing sizes for genders', () => {
    expect(importPlayers('Name,Shirt\nAna Ruiz,M\nTom Berg,M')[0].gender).toBe('unset');
  });
});

describe('header row', () => {
  it.each(['Students', 'Name:,Year 7 PE', 'Class,7B\nDate,9/1/2027', 'Skill level review\n\n\nAutumn, week 2'])(
    'is found below the title %j',
    (title) => {
      expect(importPlayers(`${title}\nName,Gender,Strength\nAna Ruiz,F,4\nTom Berg,M,2`)).toEqual(expectedPlayers);
    },
  );

  it.each(['Year 7 PE\nName', 'Students\n\nName', 'Year 7 PE\nStudent'])('is found in the single column %j', (top) => {
    expect(importNames(`${top}\nAna Ruiz\nTom Berg`)).toEqual(['Ana Ruiz', 'Tom Berg']);
  });

  it("is found below the teacher's name and class", () => {
    expect(importNames('Name,Ms Cole,Class,7B\n\nPupil,Sex\nAna Ruiz,F')).toEqual(['Ana Ruiz']);
  });

  it('can be chosen by the organiser', () => {
    const rows = [
      ['Name', 'Gender'],
      ['Level', 'Player'],
      ['4', 'Ana Ruiz'],
    ];

    expect(suggestColumnMapping(rows, 1)).toEqual({
      headerRowIndex: 1,
      nameColumnIndexes: [1],
      genderColumnIndex: null,
      strengthColumnIndex: 0,
    });
  });

  it('can be turned off by the organiser', () => {
    expect(suggestColumnMapping([['Name'], ['Ana Ruiz']], null).headerRowIndex).toBeNull();
  });
});

describe('without a header', () => {
  it.each([
    ['row numbers', '1,Ana Ruiz,F,4\n2,Tom Berg,M,2'],
    ['the name last', '4,F,ana@example.org,Ana Ruiz\n2,M,tom@example.org,Tom Berg'],
    ['a title', 'Year 7 PE\n\nAna Ruiz,F,4\nTom Berg,M,2'],
    ['a title in unknown words', 'Oakfield School\nSpring 2027\n\nAna Ruiz,F,4\nTom Berg,M,2'],
    ['full-width digits', 'Ana Ruiz,F,４\nTom Berg,M,２'],
    ['split names', 'Ana,Ruiz,F,4\nTom,Berg,M,2'],
    ['a role column', 'student,Ana Ruiz,F,4\nstudent,Tom Berg,M,2'],
  ])('maps columns with %s', (_title, text) => {
    expect(importPlayers(text)).toEqual(expectedPlayers);
  });

  it.each([
    [['Ana', 'Tom', 'Guest', 'Eva']],
    [['Anna Starke', 'Tom Berg']],
    [['Calliste', 'Tom']],
    [['Player 1', 'Player 2']],
  ])('keeps every name of %j', (names) => {
    expect(importNames(names.join('\n'))).toEqual(names);
  });

  it('does not take the surname Last for a header', () => {
    expect(importNames('Ana,Ruiz\nTom,Last\nEva,Holm')).toEqual(['Ana Ruiz', 'Tom Last', 'Eva Holm']);
  });

  it('keeps a first row that has only a name', () => {
    expect(importNames('Ana Ruiz,,\nTom Berg,M,2')).toEqual(['Ana Ruiz', 'Tom Berg']);
  });

  it('keeps a first row whose values are not recognized', () => {
    expect(importNames('Ana Ruiz,w,n/a\nTom Berg,m,2\nEva Holm,w,3')).toEqual(['Ana Ruiz', 'Tom Berg', 'Eva Holm']);
  });
});
