import { readFileSync } from 'node:fs';
import path from 'node:path';

import { evaluateTeams } from '@/lib/generator/evaluateTeams';
import type { Criteria, GeneratorPlayer, GeneratorRule } from '@/lib/generator/types';

type Fairness = { ruleViolationCount: number; genderSpread: number; strengthSpread: number };

type ReferenceCase = {
  id: string;
  players: GeneratorPlayer[];
  rules: GeneratorRule[];
  teamCount: number;
  criteria: Criteria;
  optimum: Fairness;
};

/** Generation problems with proven optima. */
export const referenceCases: ReferenceCase[] = JSON.parse(
  readFileSync(path.join(__dirname, '../../fixtures/generator-cases.json'), 'utf8'),
);

/** A criterion that is off counts 0. */
export function measureFairness(teams: GeneratorPlayer[][], rules: GeneratorRule[], criteria: Criteria): Fairness {
  const { violatedRules, genderSpread, strengthSpread } = evaluateTeams({ teams, rules });
  return {
    ruleViolationCount: criteria.respectCompatibility ? violatedRules.length : 0,
    genderSpread: criteria.balanceGender ? genderSpread : 0,
    strengthSpread: criteria.balanceStrength ? strengthSpread : 0,
  };
}
