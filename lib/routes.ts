type GroupScreen =
  | 'players'
  | 'teams'
  | 'generate'
  | 'attendance'
  | 'rules'
  | 'rules/new'
  | 'scoreboard'
  | 'export'
  | 'import'
  | `import/${'file' | 'classroom' | 'contacts' | 'paste'}`
  | `picker?kind=${'team' | 'player'}`
  | `team/${string}`;

export function getGroupPath(groupId: string, screen: GroupScreen): `/groups/${string}` {
  return `/groups/${groupId}/${screen}`;
}
