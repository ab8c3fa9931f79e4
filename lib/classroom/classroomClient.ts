import type { ApiClient } from '@/lib/api/client';
import type { ClassroomCourse, ClassroomStudent } from '@/lib/api/types';
import type { Services } from '@/lib/services/types';

import { ClassroomError, getClassroomErrorCode } from './ClassroomError';
import { readClassroomLink, removeClassroomLink, writeClassroomLink, type ClassroomLink } from './classroomLink';

export type CourseOption = ClassroomCourse & { isLastUsed: boolean };

/** Pass a rejection to `getClassroomErrorCode`. */
export type ClassroomClient = {
  isConnected(): Promise<boolean>;
  /** Does nothing if the user cancels Google's prompt. */
  connectAccount(): Promise<void>;
  disconnectAccount(): Promise<void>;
  /** Lists the last used course first. */
  listCourses(): Promise<CourseOption[]>;
  listStudents(courseId: string): Promise<ClassroomStudent[]>;
};

type Options = Pick<Services, 'secureStorage' | 'googleAuthorization'> & {
  api: Pick<ApiClient, 'listCourses' | 'listStudents'>;
  ownerId: string;
};

export function createClassroomClient({ api, ownerId, secureStorage, googleAuthorization }: Options): ClassroomClient {
  async function requireLink(): Promise<ClassroomLink> {
    const link = await readClassroomLink(secureStorage, ownerId);
    if (!link) throw new ClassroomError('notConnected');
    return link;
  }

  /** When Google refuses the access token, refreshes it once; if that does not help, forgets the link. */
  async function sendRequest<Result>(
    request: (accessToken: string) => Promise<Result>,
    canRefresh = true,
  ): Promise<Result> {
    const link = await requireLink();
    try {
      return await request(link.tokens.accessToken);
    } catch (error) {
      if (getClassroomErrorCode(error) !== 'notConnected') throw error;
    }

    const { refreshToken } = link.tokens;
    const accessToken = canRefresh && refreshToken ? await googleAuthorization?.refreshAccessToken(refreshToken) : null;
    if (!accessToken) {
      await removeClassroomLink(secureStorage);
      throw new ClassroomError('notConnected');
    }
    await writeClassroomLink(secureStorage, { ...link, tokens: { accessToken, refreshToken } });
    return sendRequest(request, false);
  }

  return {
    isConnected: async () => (await readClassroomLink(secureStorage, ownerId)) !== null,

    async connectAccount() {
      if (!googleAuthorization) throw new ClassroomError('unavailable');
      const result = await googleAuthorization.requestTokens();
      if (result === 'cancelled') return;
      if (typeof result === 'string') throw new ClassroomError(result);
      await writeClassroomLink(secureStorage, { ownerId, tokens: result, lastCourseId: null });
    },

    async disconnectAccount() {
      const { tokens } = await requireLink();
      await removeClassroomLink(secureStorage);
      // Disconnecting must work offline too. The tokens are already gone, so a failed revocation leaves nothing usable.
      googleAuthorization?.revokeToken(tokens.refreshToken ?? tokens.accessToken).catch(() => undefined);
    },

    async listCourses() {
      const { lastCourseId } = await requireLink();
      const courses = await sendRequest(api.listCourses);
      return courses
        .map((course) => ({ ...course, isLastUsed: course.id === lastCourseId }))
        .sort((first, second) => Number(second.isLastUsed) - Number(first.isLastUsed));
    },

    async listStudents(courseId) {
      await writeClassroomLink(secureStorage, { ...(await requireLink()), lastCourseId: courseId });
      return sendRequest((accessToken) => api.listStudents(accessToken, courseId));
    },
  };
}
