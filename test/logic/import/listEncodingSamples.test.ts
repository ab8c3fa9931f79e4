import { listEncodingSamples } from '@/lib/import/listEncodingSamples';

import { encodeText, importFile, readFixture } from './support';

it('shows the name that tells the most encodings apart', () => {
  const samples = listEncodingSamples(encodeText('Name\nJ\xF3zef\n\xA3ucja Tarvi\xF1ska', 'latin1'));

  expect(samples).toContainEqual({ encoding: 'windows-1250', sample: 'Łucja Tarvińska' });
});

it('merges identical samples under the most common encoding', () => {
  const samples = listEncodingSamples(encodeText('Name\nJörg', 'latin1'));

  expect(samples.filter(({ sample }) => sample === 'Jörg')).toEqual([{ encoding: 'windows-1252', sample: 'Jörg' }]);
});

it('shows another cell when no name is affected', () => {
  expect(listEncodingSamples(encodeText('Name;Stärke\nTom;3', 'latin1'))[0].sample).toBe('Stärke');
});

it('shows each name as choosing its encoding imports it', () => {
  const bytes = readFixture('german_windows_1252.csv');

  expect.hasAssertions();
  for (const { encoding, sample } of listEncodingSamples(bytes)) {
    expect(importFile(bytes, { encoding }).players.map((player) => player.name)).toContain(sample);
  }
});

it('offers nothing for damaged text with a byte order mark', () => {
  expect(listEncodingSamples(encodeText('\uFEFFName\nJ\uFFFDrg'))).toEqual([]);
});

it('omits an encoding that would drop a letter', () => {
  const samples = listEncodingSamples(encodeText('Name\n\x8Aimon', 'latin1'));

  expect(samples.map(({ sample }) => sample)).not.toContain('imon');
});
