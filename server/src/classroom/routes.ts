import { Router, type Request } from 'express';
import type { Pool } from 'pg';
import { authenticateRequest } from '../auth/sessions.js';
import { parseRequest } from '../http/parseRequest.js';
import type { ClassroomClient } from './client.js';
import { classroomHeadersSchema, courseParamsSchema } from './schemas.js';

function readAccessToken(request: Request): string {
  return parseRequest(classroomHeadersSchema, request.headers)['x-google-access-token'];
}

export function createClassroomRouter(pool: Pool, classroomClient: ClassroomClient): Router {
  const router = Router();

  router.get('/courses', async (request, response) => {
    await authenticateRequest(pool, request);
    response.json({ courses: await classroomClient.listCourses(readAccessToken(request)) });
  });

  router.get('/courses/:courseId/students', async (request, response) => {
    await authenticateRequest(pool, request);
    const { courseId } = parseRequest(courseParamsSchema, request.params);
    response.json({ students: await classroomClient.listStudents(readAccessToken(request), courseId) });
  });

  return router;
}
