import { randomUUID } from 'node:crypto';

import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { v5 } from 'uuid';

import type { Change, PullResponse, RejectedChange, ServerErrorCode, Session } from '@/lib/api/types';
import { buildPage } from '@/test/logic/sync/builders';

import { createCodeTable, createFakeMailer } from './signInStandIn';

type Reply = { status: number; data?: unknown; headers?: Record<string, string> };
type Outcome = Reply | 'network' | 'timeout';
type Request = InternalAxiosRequestConfig<string>;

export const GOOGLE_ACCESS_TOKEN = 'google-access-token';

export function buildErrorReply(status: number, code: ServerErrorCode, headers?: Reply['headers']): Reply {
  return { status, headers, data: { error: { code, message: code } } };
}

/** The server's HTTP interface, as an axios adapter. It records pushes and merges nothing; test/sync covers merging. */
export function createFakeBackend() {
  const codeTable = createCodeTable();
  const backend = {
    mailer: createFakeMailer(),
    sessionTokens: new Set<string>(),
    isReachable: true,
    /** Replaces the outcome of a route, such as 'POST /sync'. */
    overrides: new Map<string, Outcome>(),
    receivedRoutes: [] as string[],
    pushedChanges: [] as Change[],
    /** Each pull takes the first of these, or an empty page. */
    pendingPages: [] as (Partial<PullResponse> | Promise<Partial<PullResponse>>)[],
    rejectsChanges: false,
    courses: [
      { id: 'biology', name: 'Biology' },
      { id: 'drama', name: 'Drama' },
    ],
    /** The students of the Drama course. Biology has none. */
    students: [
      { id: 'student-1', name: 'Mia' },
      { id: 'student-2', name: 'Noah' },
    ],
    createSession,
    handleRequest,
  };

  function createSession(email: string): Session {
    const token = randomUUID();
    const createdAt = new Date().toISOString();
    backend.sessionTokens.add(token);
    return { token, user: { id: v5(email, v5.URL), email, defaultView: 'badges', createdAt, updatedAt: createdAt } };
  }

  function acceptChanges(changes: Change[]): Reply {
    backend.pushedChanges.push(...changes);
    const rejectedChanges = backend.rejectsChanges
      ? changes.map(({ changeId }): RejectedChange => ({ changeId, code: 'invalidChange', row: null }))
      : [];
    return { status: 200, data: { rejectedChanges, serverTime: Date.now() } };
  }

  function buildClassroomReply({ headers }: Request, data: unknown): Reply {
    const isTokenValid = headers.get('X-Google-Access-Token') === GOOGLE_ACCESS_TOKEN;
    return isTokenValid ? { status: 200, data } : buildErrorReply(403, 'classroomTokenInvalid');
  }

  async function buildReply(route: string, request: Request): Promise<Reply> {
    const { email, code, changes } = JSON.parse(request.data ?? '{}');
    if (route === 'POST /auth/request-code') {
      backend.mailer.sendCode(email, codeTable.issueCode(email));
      return { status: 204 };
    }
    if (route === 'POST /auth/verify') {
      if (!codeTable.consumeCode(email, code)) return buildErrorReply(401, 'invalidCode');
      return { status: 200, data: createSession(email) };
    }

    const token = String(request.headers.get('Authorization')).replace('Bearer ', '');
    if (!backend.sessionTokens.has(token)) return buildErrorReply(401, 'unauthorized');
    switch (route) {
      case 'POST /auth/sign-out':
      case 'DELETE /account':
        backend.sessionTokens.delete(token);
        return { status: 204 };
      case 'POST /sync':
        return acceptChanges(changes);
      case 'GET /sync':
        return { status: 200, data: buildPage(await backend.pendingPages.shift()) };
      case 'GET /classroom/courses':
        return buildClassroomReply(request, { courses: backend.courses });
      case 'GET /classroom/courses/biology/students':
        return buildClassroomReply(request, { students: [] });
      case 'GET /classroom/courses/drama/students':
        return buildClassroomReply(request, { students: backend.students });
      default:
        return buildErrorReply(404, 'notFound');
    }
  }

  async function handleRequest(request: Request): Promise<AxiosResponse> {
    const route = `${request.method?.toUpperCase()} ${request.url}`;
    const outcome = backend.isReachable ? backend.overrides.get(route) : 'network';
    if (outcome === 'network') throw new AxiosError(`${route} did not connect`, AxiosError.ERR_NETWORK);
    backend.receivedRoutes.push(route);
    if (outcome === 'timeout') {
      // In axios, enforcing `timeout` is the adapter's job.
      await new Promise((resolve) => setTimeout(resolve, request.timeout));
      throw new AxiosError(`${route} exceeded its timeout of ${request.timeout} ms`, AxiosError.ETIMEDOUT);
    }
    return {
      data: '',
      headers: {},
      statusText: '',
      config: request,
      ...(outcome ?? (await buildReply(route, request))),
    };
  }

  return backend;
}
