import * as fc from 'fast-check';

import type { NetworkFault } from './device';
import { GROUP_EDIT_KINDS, type Edit } from './edits';

export const DEVICE_COUNT = 3;
const DAY_MS = 24 * 60 * 60 * 1000;

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const value = fc.nat(999);
const fault = fc.constantFrom<NetworkFault>('none', 'none', 'lostRequest', 'lostReply');
const edit = fc.record<Edit>({
  kind: fc.oneof(
    { arbitrary: fc.constantFrom(...GROUP_EDIT_KINDS), weight: 6 },
    { arbitrary: fc.constant('addPoints'), weight: 2 },
    { arbitrary: fc.constantFrom('restoreGroup', 'purgeGroup'), weight: 2 },
  ),
  groupIndex: fc.nat(2),
  value,
});

const step = fc.oneof(
  { weight: 10, arbitrary: fc.record({ type: fc.constant('edit'), deviceIndex, edit }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('editOwnField'), deviceIndex, value }) },
  {
    weight: 7,
    arbitrary: fc.record({
      type: fc.constant('sync'),
      deviceIndex,
      pushFault: fault,
      pullFault: fault,
      concurrentEdit: fc.option(edit, { freq: 2 }),
    }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('syncConcurrently'), deviceIndex }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('undo'), deviceIndex }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('setOnline'), deviceIndex, isOnline: fc.boolean() }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('replayPush'), deviceIndex, value }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('restart'), deviceIndex }) },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('skewClock'),
      deviceIndex,
      skewMs: fc.constantFrom(0, 500, -500, DAY_MS, -DAY_MS, 400 * DAY_MS, -400 * DAY_MS),
    }),
  },
);

export type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

export const scenarioArbitrary = fc.array(step, { maxLength: 80, size: 'max' });
