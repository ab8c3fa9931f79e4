import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { codeRequestSchema, sessionSchema, verifyRequestSchema } from '../src/auth/schemas.js';
import {
  classroomHeadersSchema,
  courseParamsSchema,
  coursesResponseSchema,
  studentsResponseSchema,
} from '../src/classroom/schemas.js';
import { healthResponseSchema } from '../src/health/schemas.js';
import { errorResponseSchema, STATUS_BY_ERROR_CODE, type ErrorCode } from '../src/http/errors.js';
import { ENTITY_DEFINITIONS } from '../src/sync/entities.js';
import * as entitySchemas from '../src/sync/entitySchemas.js';
import { pullQuerySchema, pullResponseSchema, pushRequestSchema, pushResponseSchema } from '../src/sync/schemas.js';

const FIELDS_SCHEMAS = [
  entitySchemas.userFieldsSchema,
  entitySchemas.groupFieldsSchema,
  entitySchemas.playerFieldsSchema,
  entitySchemas.teamFieldsSchema,
  entitySchemas.pointEntryFieldsSchema,
  entitySchemas.ruleFieldsSchema,
  entitySchemas.presetFieldsSchema,
];

const CLASSROOM_ERROR_CODES: ErrorCode[] = [
  'invalidRequest',
  'unauthorized',
  'classroomTokenInvalid',
  'classroomScopeMissing',
  'classroomBlocked',
  'classroomCourseNotFound',
  'classroomRateLimited',
  'classroomUnavailable',
];

const IMMUTABLE_FIELD_NAMES = Object.entries(ENTITY_DEFINITIONS).flatMap(([entity, { immutableFields }]) =>
  immutableFields.map((field) => `${entity}.${field}`),
);

function describeJson(schema: z.ZodType): ZodContentObject {
  return { 'application/json': { schema } };
}

/** Returns one response for each status of `routeErrorCodes` and of `databaseUnavailable`, which any route can send. */
function describeErrors(routeErrorCodes: ErrorCode[]): RouteConfig['responses'] {
  const codes: ErrorCode[] = [...routeErrorCodes, 'databaseUnavailable'];
  const responses: RouteConfig['responses'] = {};
  for (const status of new Set(codes.map((code) => STATUS_BY_ERROR_CODE[code]))) {
    responses[status] = {
      description: codes.filter((code) => STATUS_BY_ERROR_CODE[code] === status).join(', '),
      content: describeJson(errorResponseSchema),
    };
  }
  return responses;
}

const ROUTES: RouteConfig[] = [
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    security: [],
    responses: {
      200: { description: 'The server can reach its database.', content: describeJson(healthResponseSchema) },
      ...describeErrors([]),
    },
  },
  {
    method: 'post',
    path: '/auth/request-code',
    operationId: 'requestCode',
    description: 'A 429 carries Retry-After, in seconds.',
    security: [],
    request: { body: { required: true, content: describeJson(codeRequestSchema) } },
    responses: {
      204: { description: 'A code was sent. It replaces any earlier code.' },
      ...describeErrors(['invalidRequest', 'bodyTooLarge', 'rateLimited', 'mailUnavailable']),
    },
  },
  {
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifyCode',
    description: 'A 429 carries Retry-After, in seconds.',
    security: [],
    request: { body: { required: true, content: describeJson(verifyRequestSchema) } },
    responses: {
      200: { description: 'A new session. The first sign-in creates the user.', content: describeJson(sessionSchema) },
      ...describeErrors(['invalidRequest', 'invalidCode', 'bodyTooLarge', 'rateLimited']),
    },
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    responses: { 204: { description: 'The session was deleted.' }, ...describeErrors(['unauthorized']) },
  },
  {
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    responses: {
      204: { description: 'The user and all their data were deleted.' },
      ...describeErrors(['unauthorized']),
    },
  },
  {
    method: 'get',
    path: '/sync',
    operationId: 'pullChanges',
    request: { query: pullQuerySchema },
    responses: {
      200: { description: 'One page of the rows changed after `since`.', content: describeJson(pullResponseSchema) },
      ...describeErrors(['invalidRequest', 'unauthorized']),
    },
  },
  {
    method: 'post',
    path: '/sync',
    operationId: 'pushChanges',
    description: `An update is rejected if it changes any of ${IMMUTABLE_FIELD_NAMES.join(', ')}.`,
    request: { body: { required: true, content: describeJson(pushRequestSchema) } },
    responses: {
      200: {
        description: 'Every change not listed as rejected is acknowledged.',
        content: describeJson(pushResponseSchema),
      },
      ...describeErrors(['invalidRequest', 'unauthorized', 'bodyTooLarge', 'tooManyChanges']),
    },
  },
  {
    method: 'get',
    path: '/classroom/courses',
    operationId: 'listCourses',
    request: { headers: classroomHeadersSchema },
    responses: {
      200: {
        description: 'The active courses that the account teaches.',
        content: describeJson(coursesResponseSchema),
      },
      ...describeErrors(CLASSROOM_ERROR_CODES),
    },
  },
  {
    method: 'get',
    path: '/classroom/courses/{courseId}/students',
    operationId: 'listStudents',
    request: { headers: classroomHeadersSchema, params: courseParamsSchema },
    responses: {
      200: { description: 'Every student of the course.', content: describeJson(studentsResponseSchema) },
      ...describeErrors(CLASSROOM_ERROR_CODES),
    },
  },
];

export function createOpenApiDocument(): ReturnType<OpenApiGeneratorV31['generateDocument']> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  for (const route of ROUTES) registry.registerPath(route);

  return new OpenApiGeneratorV31([...registry.definitions, ...FIELDS_SCHEMAS]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Team Maker API', version: '1.0.0' },
    security: [{ sessionToken: [] }],
  });
}
