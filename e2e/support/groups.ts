import { buildNames, dealTeams, type GroupSeed, type TeamSeed } from './seed';

export const emptyGroup: GroupSeed = { name: 'Year 9 Science' };

export const rosterGroup: GroupSeed = { name: 'Quiz night', unassignedNames: buildNames(24) };

export const twoTeamGroup: GroupSeed = {
  name: 'Thursday five-a-side',
  teams: [{ members: ['Ann', 'Ben', 'Cho'] }, { members: ['Dev', 'Eli', 'Fay'] }],
};

const lessonEntries: TeamSeed['entries'][] = [
  [[12]],
  [[10, 'Warm-up quiz'], [1], [-1, 'False start'], [5, 'Relay winners']],
  [[9]],
  [[11]],
];

export const lessonGroup: GroupSeed = {
  name: 'Year 7 PE',
  teams: dealTeams(buildNames(23), 4).map((team, index) => ({ ...team, entries: lessonEntries[index] })),
  unassignedNames: ['Xavi Hale'],
  inactiveNames: ['Xavi Hale'],
  rules: [
    ['apart', 'Amara Okafor', 'Ben Turner'],
    ['apart', 'Dev Patel', 'Finn Moore'],
    ['together', 'Chloe Wong', 'Grace Lin'],
  ],
};

export const hundredTeamGroup: GroupSeed = {
  name: 'Sports day',
  teams: dealTeams(buildNames(200), 100).map((team, index) => ({ ...team, entries: [[((index * 7) % 31) + 1]] })),
};

export const LONG_PLAYER_NAME = 'Alexandria Wilhelmina Featherstonehaugh-Cholmondeley de la Santísima Trinidad II';

/** The longest names, other scripts and a wide negative score. */
export const edgeCaseGroup: GroupSeed = {
  name: 'The International Schools Inter-House Athletics Championship',
  teams: [
    {
      name: 'The Magnificent Marauding Meerkats of 7B',
      members: [LONG_PLAYER_NAME, 'ليان الزمروقي', '岚小舟'],
      entries: [[-999, 'Left the equipment out in the rain for the third week running, despite reminders'], [-235]],
    },
    { name: 'فريق الصقور', members: ['عبد الرحمن بن يوسف', 'Lưu Thị Ngọc Quế'], entries: [[999], [235]] },
    { name: '飞龙队', members: ['澜若溪', 'Kira 🦊'] },
    {},
  ],
  unassignedNames: ['Zoë Müller'],
  inactiveNames: ['岚小舟'],
  rules: [
    ['together', LONG_PLAYER_NAME, 'ليان الزمروقي'],
    ['together', 'ليان الزمروقي', '澜若溪'],
    ['apart', LONG_PLAYER_NAME, '澜若溪'],
  ],
};
