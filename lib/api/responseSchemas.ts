import { z } from 'zod';

import type {
  ClassroomCourse,
  ClassroomStudent,
  PullResponse,
  PushResponse,
  RejectedChange,
  ServerErrorCode,
  Session,
} from './types';

// These schemas establish that a reply is the server's. The fields of its rows are trusted to match openapi.json.
function createObjectSchema<Value>(requiredKey: keyof Value): z.ZodType<Value> {
  return z.custom<Value>((value) => typeof value === 'object' && value !== null && requiredKey in value);
}

function createRowsSchema<Rows extends { id: string }[]>(): z.ZodType<Rows[number][]> {
  return z.array(createObjectSchema<Rows[number]>('id'));
}

const userSchema = createObjectSchema<Session['user']>('id');

export const sessionSchema: z.ZodType<Session> = z.object({ token: z.string(), user: userSchema });

export const pushResponseSchema: z.ZodType<PushResponse> = z.object({
  rejectedChanges: z.array(createObjectSchema<RejectedChange>('changeId')),
  serverTime: z.int(),
});

export const pullResponseSchema: z.ZodType<PullResponse> = z.object({
  user: userSchema.nullable(),
  groups: createRowsSchema<PullResponse['groups']>(),
  players: createRowsSchema<PullResponse['players']>(),
  teams: createRowsSchema<PullResponse['teams']>(),
  rules: createRowsSchema<PullResponse['rules']>(),
  presets: createRowsSchema<PullResponse['presets']>(),
  pointEntries: createRowsSchema<PullResponse['pointEntries']>(),
  purgedGroupIds: z.array(z.string()),
  cursor: z.string(),
  hasMore: z.boolean(),
  maxTimestamp: z.int(),
  serverTime: z.int(),
});

export const coursesResponseSchema = z.object({ courses: createRowsSchema<ClassroomCourse[]>() });

export const studentsResponseSchema = z.object({ students: createRowsSchema<ClassroomStudent[]>() });

export const errorResponseSchema = z.object({
  error: z.object({ code: z.custom<ServerErrorCode>((value) => typeof value === 'string'), message: z.string() }),
});
