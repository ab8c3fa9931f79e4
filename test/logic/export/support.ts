export const englishLabels = {
  locale: 'en-GB',
  appName: 'Team Maker',
  teams: 'Teams',
  unassigned: 'Unassigned',
  active: 'Active',
  inactive: 'Inactive',
  genders: { female: 'Female', male: 'Male', other: 'Other' },
  columns: {
    name: 'Name',
    team: 'Team',
    points: 'Team points',
    status: 'Status',
    gender: 'Gender',
    strength: 'Strength',
  },
  formatTeamCount: (count) => `${count} teams`,
  formatPlayerCount: (count) => `${count} players`,
  formatPoints: (points) => `${points} points`,
};

export const spanishLabels = {
  locale: 'es',
  appName: 'Team Maker',
  teams: 'Equipos',
  unassigned: 'Sin equipo',
  active: 'Activo',
  inactive: 'Inactivo',
  genders: { female: 'Femenino', male: 'Masculino', other: 'Otro' },
  columns: { name: 'Nombre', team: 'Equipo', points: 'Puntos', status: 'Estado', gender: 'Género', strength: 'Nivel' },
  formatTeamCount: (count) => `${count} equipos`,
  formatPlayerCount: (count) => `${count} jugadores`,
  formatPoints: (points) => `${points} puntos`,
};

export function buildPlayer(overrides = {}) {
  return { name: 'Ann', gender: 'female', strength: 4, active: true, ...overrides };
}

export function buildTeam(overrides = {}) {
  return { name: 'Red', colour: '#F85454', points: 0, members: [buildPlayer()], ...overrides };
}

export function buildSheet(overrides = {}) {
  return {
    groupName: 'Year 7 PE',
    date: new Date(2027, 0, 9),
    teams: [buildTeam()],
    unassignedPlayers: [],
    ...overrides,
  };
}
