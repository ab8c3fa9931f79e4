import { accountScenes } from './account';
import { activityScenes } from './activity';
import { groupScenes } from './groups';
import { importScenes } from './import';
import { teamScenes } from './teams';
import type { SceneSequence } from './types';

/** Every screen and sheet in each of its states. The accessibility test and the screenshot script both visit them. */
export const sceneSequences: Record<string, SceneSequence> = {
  ...accountScenes,
  ...groupScenes,
  ...teamScenes,
  ...activityScenes,
  ...importScenes,
};
