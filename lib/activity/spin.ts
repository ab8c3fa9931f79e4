import sample from 'lodash/sample';
import sampleSize from 'lodash/sampleSize';

export const SPIN_DURATION_MS = 2400;
/** How many names show on each side of the reel's centre. */
export const NEIGHBOUR_COUNT = 2;
/** Where the reel stops. */
export const WINNER_INDEX = 22;

export type Candidate = { id: string; name: string; colour?: string; caption?: string };

/** `reel[WINNER_INDEX]` is `winner`. */
export type Spin = { winner: Candidate; reel: Candidate[] };

/** Repeats `candidates` in order to fill a reel, with the first of them at `firstIndex`. */
export function buildReel(candidates: Candidate[], firstIndex: number): Candidate[] {
  const { length } = candidates;
  return Array.from(
    { length: firstIndex + NEIGHBOUR_COUNT + 1 },
    (_item, index) => candidates[(((index - firstIndex) % length) + length) % length],
  );
}

/** Chooses the winner uniformly, then builds the reel that ends on it. */
export function createSpin(candidates: Candidate[]): Spin {
  const winner = sample(candidates);
  if (!winner) throw new RangeError('candidates must not be empty');
  const others = sampleSize(
    candidates.filter((candidate) => candidate !== winner),
    WINNER_INDEX,
  );
  return { winner, reel: buildReel([winner, ...others], WINNER_INDEX) };
}
