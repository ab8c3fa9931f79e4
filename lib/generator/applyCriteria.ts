import uniq from 'lodash/uniq';

import { findApplicableRules } from './rules';
import type { Criteria, GeneratorPlayer, GeneratorRule } from './types';

/** Players and rules with only the data that counts. Players are in input order. */
export type Problem = { players: Required<GeneratorPlayer>[]; rules: GeneratorRule[] };

/** Replaces the data of each criterion that is off with a neutral value, so later steps need not read `criteria`. */
export function applyCriteria(players: GeneratorPlayer[], rules: GeneratorRule[], criteria: Criteria): Problem {
  const playerById = new Map(players.map((player) => [player.id, player]));
  return {
    players: players.map((player) => ({
      id: player.id,
      gender: criteria.balanceGender ? player.gender : 'unset',
      strength: criteria.balanceStrength ? player.strength : 0,
      previousTeamKeys: criteria.avoidRepeatedPairs ? uniq(player.previousTeamKeys) : [],
    })),
    rules: criteria.respectCompatibility ? findApplicableRules(rules, playerById) : [],
  };
}
