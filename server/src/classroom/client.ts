import { z } from 'zod';
import { ApiError } from '../http/errors.js';
import type { ClassroomCourse, ClassroomStudent } from './schemas.js';

/** For all the pages of one list. Below the app's 15 s timeout, so that the app receives the error. */
const DEFAULT_TIMEOUT_MS = 12_000;

export interface ClassroomClient {
  listCourses(accessToken: string): Promise<ClassroomCourse[]>;
  listStudents(accessToken: string, courseId: string): Promise<ClassroomStudent[]>;
}

// Google omits empty arrays and empty strings.
const pageSchema = z.object({
  nextPageToken: z.string().optional(),
  courses: z.array(z.object({ id: z.string(), name: z.string().default('') })).default([]),
  students: z
    .array(
      z.object({
        userId: z.string(),
        profile: z.object({ name: z.object({ fullName: z.string().optional() }).optional() }).optional(),
      }),
    )
    .default([]),
});
type Page = z.infer<typeof pageSchema>;

function convertGoogleError(status: number, body: string): ApiError {
  switch (status) {
    case 401:
      return new ApiError('classroomTokenInvalid', 'Google rejected the access token');
    case 403:
      return body.includes('insufficient authentication scopes')
        ? new ApiError('classroomScopeMissing', 'access token lacks a Classroom scope')
        : new ApiError('classroomBlocked', 'Google denies this account access to Classroom or to the course');
    case 404:
      return new ApiError('classroomCourseNotFound', 'Google has no such course');
    case 429:
      return new ApiError('classroomRateLimited', 'Google Classroom quota is exhausted');
    default:
      return new ApiError('classroomUnavailable', `Google Classroom replied with status ${status}`);
  }
}

export function createClassroomClient(origin: string, timeoutMs = DEFAULT_TIMEOUT_MS): ClassroomClient {
  async function fetchAllPages(accessToken: string, path: string, query: Record<string, string>): Promise<Page[]> {
    const url = new URL(path, origin);
    url.search = new URLSearchParams(query).toString();
    const options = { headers: { Authorization: `Bearer ${accessToken}` }, signal: AbortSignal.timeout(timeoutMs) };
    const pages: Page[] = [];
    try {
      while (true) {
        const response = await fetch(url, options);
        if (!response.ok) throw convertGoogleError(response.status, await response.text());

        const page = pageSchema.parse(await response.json());
        pages.push(page);
        if (!page.nextPageToken) return pages;
        url.searchParams.set('pageToken', page.nextPageToken);
      }
    } catch (error) {
      if (error instanceof ApiError || !(error instanceof Error)) throw error;
      // Only the name is kept for the log: a JSON error's message quotes the body, which holds students' names.
      throw new ApiError('classroomUnavailable', `Google Classroom request failed with ${error.name}`);
    }
  }

  return {
    async listCourses(accessToken) {
      const pages = await fetchAllPages(accessToken, '/v1/courses', {
        teacherId: 'me',
        courseStates: 'ACTIVE',
        fields: 'nextPageToken,courses(id,name)',
      });
      return pages.flatMap((page) => page.courses);
    },

    async listStudents(accessToken, courseId) {
      const pages = await fetchAllPages(accessToken, `/v1/courses/${encodeURIComponent(courseId)}/students`, {
        fields: 'nextPageToken,students(userId,profile/name)',
      });
      return pages
        .flatMap((page) => page.students)
        .map((student) => ({ id: student.userId, name: student.profile?.name?.fullName ?? '' }));
    },
  };
}
