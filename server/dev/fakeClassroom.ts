import express, { type Express, type Request, type Response } from 'express';
import { getInventedName } from './inventedNames.js';

const PAGE_SIZE = 30;

interface Course {
  id: string;
  name: string;
  students: object[];
}

interface GoogleError {
  code: number;
  message: string;
  status: string;
}

function buildStudents(firstIndex: number, count: number): object[] {
  return Array.from({ length: count }, (_, offset) => ({
    userId: `108462095731842650${firstIndex + offset}`,
    profile: { name: getInventedName(firstIndex + offset) },
  }));
}

const COURSES: Course[] = [
  { id: '627104839201', name: 'Year 8 Science', students: buildStudents(100, 34) },
  { id: '627104839202', name: 'Chess Club', students: buildStudents(200, 6) },
];

const COURSES_BY_TOKEN = new Map<string, Course[]>([
  ['dev-teacher', COURSES],
  ['dev-no-courses', []],
  ['dev-no-students', COURSES.map((course) => ({ ...course, students: [] }))],
]);

const ERROR_BY_TOKEN = new Map<string, GoogleError>([
  [
    'dev-scope-missing',
    { code: 403, message: 'Request had insufficient authentication scopes.', status: 'PERMISSION_DENIED' },
  ],
  [
    'dev-blocked',
    {
      code: 403,
      message: '@ClassroomApiDisabled The user is not permitted to access the Classroom API.',
      status: 'PERMISSION_DENIED',
    },
  ],
  [
    'dev-rate-limited',
    { code: 429, message: 'Resource has been exhausted (e.g. check quota).', status: 'RESOURCE_EXHAUSTED' },
  ],
]);

const UNAUTHENTICATED_ERROR = {
  code: 401,
  message: 'Request had invalid authentication credentials.',
  status: 'UNAUTHENTICATED',
};
const NOT_FOUND_ERROR = { code: 404, message: 'Requested entity was not found.', status: 'NOT_FOUND' };

function readToken(request: Request): string {
  return request.headers.authorization?.match(/^Bearer (.+)$/)?.[1] ?? '';
}

function getCourses(request: Request): Course[] {
  return COURSES_BY_TOKEN.get(readToken(request)) ?? [];
}

function sendError(response: Response, error: GoogleError): void {
  response.status(error.code).json({ error });
}

/** Like Google, omits an empty array and the last page's `nextPageToken`. */
function sendPage(request: Request, response: Response, key: 'courses' | 'students', items: object[]): void {
  const startIndex = Number(request.query.pageToken ?? 0);
  const endIndex = startIndex + PAGE_SIZE;
  response.json({
    [key]: items.length > 0 ? items.slice(startIndex, endIndex) : undefined,
    nextPageToken: endIndex < items.length ? String(endIndex) : undefined,
  });
}

/** A stand-in for https://classroom.googleapis.com, whose behaviour the access token selects. */
export function createFakeClassroom(): Express {
  const app = express();

  app.use((request, response, next) => {
    const token = readToken(request);
    if (COURSES_BY_TOKEN.has(token)) next();
    else sendError(response, ERROR_BY_TOKEN.get(token) ?? UNAUTHENTICATED_ERROR);
  });

  app.get('/v1/courses', (request, response) => {
    const courses = getCourses(request).map(({ id, name }) => ({ id, name }));
    sendPage(request, response, 'courses', courses);
  });

  app.get('/v1/courses/:courseId/students', (request, response) => {
    const course = getCourses(request).find(({ id }) => id === request.params.courseId);
    if (course) sendPage(request, response, 'students', course.students);
    else sendError(response, NOT_FOUND_ERROR);
  });

  return app;
}
