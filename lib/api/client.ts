import { AxiosError, create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { ApiError } from './ApiError';
import {
  coursesResponseSchema,
  errorResponseSchema,
  pullResponseSchema,
  pushResponseSchema,
  sessionSchema,
  studentsResponseSchema,
} from './responseSchemas';
import type { Change, ClassroomCourse, ClassroomStudent, PullResponse, PushResponse, Session } from './types';

const DEFAULT_TIMEOUT_MS = 15_000;

/** Every method rejects with an `ApiError`. */
export interface ApiClient {
  requestCode(email: string, locale: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<Session>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  pushChanges(changes: Change[]): Promise<PushResponse>;
  /** `cursor` is null for a device's first pull. */
  pullChanges(cursor: string | null): Promise<PullResponse>;
  listCourses(googleAccessToken: string): Promise<ClassroomCourse[]>;
  listStudents(googleAccessToken: string, courseId: string): Promise<ClassroomStudent[]>;
}

interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  timeoutMs?: number;
}

export function createApiClient({ baseUrl, token, timeoutMs = DEFAULT_TIMEOUT_MS }: ApiClientOptions): ApiClient {
  const httpClient = create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: () => true,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    try {
      return await httpClient.request(request);
    } catch (error) {
      throw new ApiError(isAxiosError(error) && error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network');
    }
  }

  async function requestJson<Body>(schema: z.ZodType<Body>, request: AxiosRequestConfig): Promise<Body> {
    const response = await sendRequest(request);
    const body = schema.safeParse(response.data);
    if (response.status !== 200 || !body.success) throw createResponseError(response);
    return body.data;
  }

  async function requestNoContent(request: AxiosRequestConfig): Promise<void> {
    const response = await sendRequest(request);
    if (response.status !== 204) throw createResponseError(response);
  }

  function requestClassroom<Body>(schema: z.ZodType<Body>, url: string, googleAccessToken: string): Promise<Body> {
    return requestJson(schema, { url, headers: { 'X-Google-Access-Token': googleAccessToken } });
  }

  return {
    requestCode: (email, locale) =>
      requestNoContent({ method: 'POST', url: '/auth/request-code', data: { email, locale } }),
    verifyCode: (email, code) =>
      requestJson(sessionSchema, { method: 'POST', url: '/auth/verify', data: { email, code } }),
    signOut: () => requestNoContent({ method: 'POST', url: '/auth/sign-out' }),
    deleteAccount: () => requestNoContent({ method: 'DELETE', url: '/account' }),
    pushChanges: (changes) => requestJson(pushResponseSchema, { method: 'POST', url: '/sync', data: { changes } }),
    pullChanges: (cursor) => requestJson(pullResponseSchema, { url: '/sync', params: { since: cursor ?? undefined } }),
    listCourses: async (googleAccessToken) =>
      (await requestClassroom(coursesResponseSchema, '/classroom/courses', googleAccessToken)).courses,
    listStudents: async (googleAccessToken, courseId) => {
      const url = `/classroom/courses/${encodeURIComponent(courseId)}/students`;
      return (await requestClassroom(studentsResponseSchema, url, googleAccessToken)).students;
    },
  };
}

function createResponseError({ status, data, headers }: AxiosResponse<unknown>): ApiError {
  const serverError = errorResponseSchema.safeParse(data).data?.error;
  return new ApiError(serverError?.code ?? 'invalidResponse', {
    message: serverError?.message,
    status,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  });
}
