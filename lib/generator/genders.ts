import type { GeneratorPlayer } from './types';

/** The genders that are spread over the teams. A player whose gender is unset counts towards none. */
export const BALANCED_GENDERS: GeneratorPlayer['gender'][] = ['female', 'male', 'other'];
