import type { GeneratorPlayer } from './types';

const BITS_PER_WORD = 32;

/**
 * Counts the pairs of `members` who share at least one of their `previousTeamKeys`.
 * The holders of a key are a bit set, because a team of 2,500 has three million pairs.
 */
export function countRepeatedPairs(members: GeneratorPlayer[]): number {
  const wordCount = Math.ceil(members.length / BITS_PER_WORD);
  const holdersByKey = new Map<string, Int32Array>();
  let pairCount = 0;

  members.forEach(({ previousTeamKeys = [] }, memberIndex) => {
    const holderSets = previousTeamKeys.map((key) => {
      const holders = holdersByKey.get(key) ?? new Int32Array(wordCount);
      holdersByKey.set(key, holders);
      return holders;
    });

    // The sets hold only earlier members at this point, so each pair is counted once.
    const memberWordIndex = Math.floor(memberIndex / BITS_PER_WORD);
    for (let wordIndex = 0; wordIndex <= memberWordIndex; wordIndex++) {
      pairCount += countSetBits(holderSets.reduce((union, holders) => union | holders[wordIndex], 0));
    }
    for (const holders of holderSets) holders[memberWordIndex] |= 1 << (memberIndex % BITS_PER_WORD);
  });
  return pairCount;
}

/** The standard 32-bit population count: adds the bits in groups of 2, 4 and 8, then adds the four bytes. */
function countSetBits(word: number): number {
  const pairSums = word - ((word >>> 1) & 0x55555555);
  const nibbleSums = (pairSums & 0x33333333) + ((pairSums >>> 2) & 0x33333333);
  const byteSums = (nibbleSums + (nibbleSums >>> 4)) & 0x0f0f0f0f;
  return Math.imul(byteSums, 0x01010101) >>> 24;
}
