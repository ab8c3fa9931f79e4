import type { RequestListener } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createClassroomClient } from '../src/classroom/client.js';
import { studentsResponseSchema } from '../src/classroom/schemas.js';
import { startHttpServer } from '../src/http/startHttpServer.js';
import { startTestServer } from './support/testServer.js';

const COURSES_PATH = '/classroom/courses';
const STUDENTS_PATH = '/classroom/courses/627104839201/students';

const { signIn, logLines, dumpDatabase } = await startTestServer();
const account = await signIn();

function requestPath(path: string, accessToken: string) {
  return account.request.get(path).set('X-Google-Access-Token', accessToken);
}

async function createClientFor(listener: RequestListener, timeoutMs?: number) {
  const server = await startHttpServer(listener, 0, '127.0.0.1');
  onTestFinished(() => server.close());
  return createClassroomClient(`http://127.0.0.1:${server.port}`, timeoutMs);
}

describe('the Classroom routes', () => {
  it('list the courses', async () => {
    await requestPath(COURSES_PATH, 'dev-teacher').expect(200, {
      courses: [
        { id: '627104839201', name: 'Year 8 Science' },
        { id: '627104839202', name: 'Chess Club' },
      ],
    });
  });

  it('follow every page of students', async () => {
    const response = await requestPath(STUDENTS_PATH, 'dev-teacher');

    const { students } = studentsResponseSchema.parse(response.body);
    expect(new Set(students.map(({ name }) => name)).size).toBe(34);
  });

  it.each([
    ['dev-no-courses', COURSES_PATH, { courses: [] }],
    ['dev-no-students', STUDENTS_PATH, { students: [] }],
  ])('give an empty list for %s', async (accessToken, path, expectedBody) => {
    await requestPath(path, accessToken).expect(200, expectedBody);
  });

  it.each([
    ['revoked', 403, 'classroomTokenInvalid'],
    ['dev-scope-missing', 403, 'classroomScopeMissing'],
    ['dev-blocked', 403, 'classroomBlocked'],
    ['dev-rate-limited', 429, 'classroomRateLimited'],
    ['', 400, 'invalidRequest'],
    ['né token', 400, 'invalidRequest'],
  ])('answer the token "%s" with %i %s', async (accessToken, status, code) => {
    expect(await requestPath(COURSES_PATH, accessToken)).toMatchObject({ status, body: { error: { code } } });
  });

  it.each([
    ['999', 404, 'classroomCourseNotFound'],
    ['..%2F..', 400, 'invalidRequest'],
  ])('answer the course id %s with %i %s', async (courseId, status, code) => {
    const response = await requestPath(`${COURSES_PATH}/${courseId}/students`, 'dev-teacher');

    expect(response).toMatchObject({ status, body: { error: { code } } });
  });

  it('neither log nor store the access token', async () => {
    await requestPath(STUDENTS_PATH, 'dev-teacher');

    expect(await dumpDatabase()).not.toContain('dev-teacher');
    expect(logLines.join()).toContain(STUDENTS_PATH);
    expect(logLines.join()).not.toContain('dev-teacher');
  });
});

describe('the Classroom client', () => {
  it('asks for the active courses that the account teaches', async () => {
    const urls: unknown[] = [];
    const client = await createClientFor((request, response) => {
      urls.push(request.url);
      response.end('{}');
    });

    await client.listCourses('token');

    expect(urls).toEqual([expect.stringContaining('/v1/courses?teacherId=me&courseStates=ACTIVE')]);
  });

  it.each<[string, RequestListener]>([
    ['a 500', (_request, response) => response.writeHead(500).end()],
    ['a body that is not JSON', (_request, response) => response.end('<html>')],
    ['a closed connection', (request) => request.socket.destroy()],
    ['no reply', () => {}],
    ['endless pages', (_request, response) => response.end('{"nextPageToken":"next"}')],
  ])('reports %s as classroomUnavailable', async (_description, listener) => {
    const client = await createClientFor(listener, 300);

    await expect(client.listCourses('token')).rejects.toMatchObject({ code: 'classroomUnavailable' });
  });
});
