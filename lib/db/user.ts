import type { TeamView, User } from '@/lib/api/types';

import { selectJsonRows } from './connection';
import type { LocalDatabase } from './database';

export async function getDefaultView(database: LocalDatabase): Promise<TeamView> {
  const [user] = await database.runQuery((connection) =>
    selectJsonRows<Pick<User, 'defaultView'>>(connection, 'SELECT data FROM users'),
  );
  return user?.defaultView ?? 'badges';
}

export async function setDefaultView(database: LocalDatabase, userId: string, defaultView: TeamView): Promise<void> {
  await database.commitChanges(() => [{ entity: 'user', operation: 'update', id: userId, fields: { defaultView } }]);
}
