import {ERROR_STATUSES, VALIDATION_KEYS, type ErrorCode, type FieldIssue} from '@feltside/contract';
import i18next from 'i18next';

/** `network` and `timeout` mean that no reply arrived, so the request's outcome is unknown. */
type ApiErrorCode = ErrorCode | 'network' | 'timeout';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The code's HTTP status, or null when no reply arrived. */
  readonly status: number | null;
  readonly issues: FieldIssue[];

  constructor(code: ApiErrorCode, issues: FieldIssue[] = []) {
    super(`Request failed with code ${code}`);
    this.code = code;
    this.status = code === 'network' || code === 'timeout' ? null : ERROR_STATUSES[code];
    this.issues = issues;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Translates a zod issue's message, which is a ValidationKey for input that a person can type. */
export function translateIssue(message: string | undefined): string {
  const key = VALIDATION_KEYS.find(validationKey => validationKey === message) ?? 'invalid';
  return i18next.t(`validation.${key}`, {ns: 'errors'});
}

export function translateError(error: unknown): string {
  const code = error instanceof ApiError ? error.code : 'internal_error';
  return i18next.t(`codes.${code}`, {ns: 'errors'});
}
