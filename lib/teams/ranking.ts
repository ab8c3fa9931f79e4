import { translateMessage } from '@/lib/i18n';

type Scored = { points: number };

export type Standing = {
  /** Competition ranking: two teams tied for 1st are followed by a 3rd. */
  rank: number;
  teamCount: number;
  isTied: boolean;
  /** False for every team while all are level. */
  isLeader: boolean;
};

export function getStanding({ points }: Scored, teams: Scored[]): Standing {
  const rank = teams.filter((team) => team.points > points).length + 1;
  const tiedTeamCount = teams.filter((team) => team.points === points).length;
  return {
    rank,
    teamCount: teams.length,
    isTied: tiedTeamCount > 1,
    isLeader: rank === 1 && tiedTeamCount < teams.length,
  };
}

const ordinalFormsByLastDigit = ['default', 'first', 'second', 'third'] as const;

/** Returns "1st of 4" or "joint 2nd of 4". */
export function describeStanding({ rank, isTied, teamCount }: Standing): string {
  return translateMessage(isTied ? 'points.tiedRank' : 'points.rank', { rank: formatRank(rank), total: teamCount });
}

function formatRank(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  const form = isTeen ? 'default' : (ordinalFormsByLastDigit[rank % 10] ?? 'default');
  return translateMessage(`points.ordinals.${form}`, { rank });
}
