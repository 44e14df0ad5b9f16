import type {ErrorCode, FieldIssue, ValidationKey} from '@feltside/contract';

/** A refusal that is reported to the client by its code. Any other error is a server fault. */
export class RequestError extends Error {
  readonly code: ErrorCode;
  readonly issues?: FieldIssue[];

  constructor(code: ErrorCode, message: string, issues?: FieldIssue[]) {
    super(message);
    this.code = code;
    this.issues = issues;
  }
}

export function createInputError(issues: FieldIssue[]): RequestError {
  const summary = issues.map(issue => `${issue.path}: ${issue.message}`).join('; ');
  return new RequestError('invalid_input', `Invalid input (${summary})`, issues);
}

/** An error that the app shows beside the form field at `path`. */
export function createFieldError(path: string, message: ValidationKey): RequestError {
  return createInputError([{path, message}]);
}
