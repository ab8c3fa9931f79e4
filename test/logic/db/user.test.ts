import { randomUUID } from 'node:crypto';

import { getDefaultView, setDefaultView } from '@/lib/db/user';

import { openTestDatabase } from './builders';

it('defaults to the badges view', async () => {
  expect(await getDefaultView(await openTestDatabase())).toBe('badges');
});

it('sets the default view before the first pull', async () => {
  const database = await openTestDatabase();

  await setDefaultView(database, randomUUID(), 'list');

  expect(await getDefaultView(database)).toBe('list');
});
