export type GeneratorPlayer = {
  id: string;
  gender: 'female' | 'male' | 'other' | 'unset';
  /** An integer. */
  strength: number;
  /** Two players who hold the same key were team-mates once. */
  previousTeamKeys?: string[];
};

export type GeneratorRule = {
  playerAId: string;
  playerBId: string;
  kind: 'apart' | 'together';
};

export type Criteria = {
  balanceGender: boolean;
  respectCompatibility: boolean;
  balanceStrength: boolean;
  avoidRepeatedPairs?: boolean;
};
