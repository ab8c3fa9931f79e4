/** Limits that the server also enforces. Text lengths count Unicode code points (see `countCharacters`). */
export const MAX_GROUP_NAME_LENGTH = 60;
export const MAX_PLAYER_NAME_LENGTH = 80;
export const MAX_TEAM_NAME_LENGTH = 40;
export const MAX_REASON_LENGTH = 80;
export const MAX_TEAM_COUNT = 100;
export const MIN_STRENGTH = 1;
export const MAX_STRENGTH = 5;
export const DEFAULT_STRENGTH = 3;
export const MAX_POINT_DELTA = 999;
export const MAX_TIMER_SECONDS = 99 * 60;
export const MAX_PREVIOUS_TEAM_KEYS = 8;
