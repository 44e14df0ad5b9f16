import {ERROR_STATUSES, VALIDATION_KEYS, type FieldIssue} from '@feltside/contract';
import i18next from 'i18next';

/** The app's own codes. No definite reply arrived, so the request's outcome is unknown. */
const NO_REPLY_STATUSES = {network: null, timeout: null, top_up_unconfirmed: null};
const STATUSES = {...ERROR_STATUSES, ...NO_REPLY_STATUSES};

type ApiErrorCode = keyof typeof STATUSES;

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The code's HTTP status, or null when no reply arrived. */
  readonly status: number | null;
  readonly issues: FieldIssue[];

  constructor(code: ApiErrorCode, issues: FieldIssue[] = []) {
    super(`Request failed with code ${code}`);
    this.code = code;
    this.status = STATUSES[code];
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
