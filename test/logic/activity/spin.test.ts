import countBy from 'lodash/countBy';
import times from 'lodash/times';

import { WINNER_INDEX, createSpin } from '@/lib/activity/spin';

function buildCandidates(candidateCount) {
  return times(candidateCount, (index) => ({ id: `p${index}`, name: `Player ${index}` }));
}

it.each([1, 2, 23, 5000])('stops the reel on the winner among %d candidates', (candidateCount) => {
  const { reel, winner } = createSpin(buildCandidates(candidateCount));

  expect(reel[WINNER_INDEX]).toBe(winner);
});

it('builds a reel of the same length for any number of candidates', () => {
  expect(createSpin(buildCandidates(5000)).reel).toHaveLength(createSpin(buildCandidates(2)).reel.length);
});

it('picks every candidate equally often', () => {
  const candidates = buildCandidates(30);

  const winCounts = countBy(times(30_000, () => createSpin(candidates).winner.id));

  // Each count has a mean of 1,000 and a standard deviation of 31, so this bound is 7 deviations.
  expect(Math.max(...candidates.map(({ id }) => Math.abs(winCounts[id] - 1000)))).toBeLessThan(220);
});
