import type { components } from './schema';

type Schemas = components['schemas'];

export type User = Schemas['User'];
// A device database holds one account's rows, so the app neither sets nor reads `ownerId`.
export type Group = Omit<Schemas['Group'], 'ownerId'>;
export type TimerPreset = Omit<Schemas['TimerPreset'], 'ownerId'>;
export type Player = Schemas['Player'];
export type Team = Schemas['Team'];
export type PointEntry = Schemas['PointEntry'];
export type CompatibilityRule = Schemas['CompatibilityRule'];

/** The writable fields of each entity. */
export interface FieldsByEntity {
  user: Schemas['UserFields'];
  group: Schemas['GroupFields'];
  player: Schemas['PlayerFields'];
  team: Schemas['TeamFields'];
  rule: Schemas['CompatibilityRuleFields'];
  preset: Schemas['TimerPresetFields'];
  pointEntry: Schemas['PointEntryFields'];
}

export type Change = Schemas['Change'];
export type RejectedChange = Schemas['RejectedChange'];
export type PushResponse = Schemas['PushResponse'];
export type PullResponse = Schemas['PullResponse'];
export type Session = Schemas['Session'];
export type ClassroomCourse = Schemas['ClassroomCourse'];
export type ClassroomStudent = Schemas['ClassroomStudent'];
export type ServerErrorCode = Schemas['ErrorResponse']['error']['code'];

export type EntityName = Change['entity'];
export type Gender = Player['gender'];
export type PlayerSource = Player['source'];
export type RuleKind = CompatibilityRule['kind'];
export type TeamNameStyle = Group['teamNameStyle'];
export type TeamView = User['defaultView'];
