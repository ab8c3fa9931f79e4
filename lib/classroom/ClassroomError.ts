import { ApiError, type ApiErrorCode } from '@/lib/api/ApiError';

type ClassroomErrorCode = 'notConnected' | 'scopeMissing' | 'blocked' | 'rateLimited' | 'offline' | 'unavailable';

export class ClassroomError extends Error {
  readonly code: ClassroomErrorCode;

  constructor(code: ClassroomErrorCode) {
    super(`Classroom request failed with code ${code}`);
    this.name = 'ClassroomError';
    this.code = code;
  }
}

const codesByApiErrorCode: Partial<Record<ApiErrorCode, ClassroomErrorCode>> = {
  classroomTokenInvalid: 'notConnected',
  classroomScopeMissing: 'scopeMissing',
  classroomBlocked: 'blocked',
  classroomRateLimited: 'rateLimited',
  network: 'offline',
};

export function getClassroomErrorCode(error: unknown): ClassroomErrorCode {
  if (error instanceof ClassroomError) return error.code;
  if (error instanceof ApiError) return codesByApiErrorCode[error.code] ?? 'unavailable';
  return 'unavailable';
}
