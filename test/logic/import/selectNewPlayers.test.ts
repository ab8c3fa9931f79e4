import { selectNewPlayers } from '@/lib/import/selectNewPlayers';

it('normalizes the name and keeps the other fields', () => {
  const { players } = selectNewPlayers([{ name: ' Rene\u0301  Berg ', externalId: '1' }], []);

  expect(players).toEqual([{ name: 'René Berg', externalId: '1' }]);
});

it.each([
  ['emptyName', { name: ' \u200B' }],
  ['nameTooLong', { name: 'a'.repeat(81) }],
  ['alreadyInGroup', { name: 'Rene\u0301 ' }],
  ['alreadyInGroup', { name: 'Renamed', externalId: '7' }],
])('gives the reason %s for %j', (reason, candidate) => {
  const selection = selectNewPlayers([candidate], [{ name: 'René', externalId: '7' }]);

  expect(selection).toMatchObject({ players: [], skippedRows: [{ rowNumber: 1, reason }] });
});

it('adds both of two candidates with the same name', () => {
  expect(selectNewPlayers([{ name: 'Ann' }, { name: 'Ann' }], []).players).toHaveLength(2);
});

it('does not match two null external ids', () => {
  const { players } = selectNewPlayers([{ name: 'Ann', externalId: null }], [{ name: 'Tom', externalId: null }]);

  expect(players).toHaveLength(1);
});

it('measures a name in code points', () => {
  expect(selectNewPlayers([{ name: '🦊'.repeat(80) }], []).players).toHaveLength(1);
});
