import {ERROR_STATUSES, type ErrorResponse} from '@feltside/contract';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {createInputError, RequestError} from '../requestError';

const MAX_REPORTED_ISSUES = 20;

function toRequestError(error: FastifyError): RequestError {
  if (error instanceof RequestError) {
    return error;
  }
  if (error.validation) {
    return createInputError(
      error.validation.slice(0, MAX_REPORTED_ISSUES).map(issue => ({
        path: issue.instancePath.slice(1).replaceAll('/', '.'),
        message: issue.message ?? issue.keyword,
      })),
    );
  }
  if (error.statusCode === 413) {
    return new RequestError('payload_too_large', error.message);
  }
  if (error.statusCode === 429) {
    return new RequestError('rate_limited', error.message);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new RequestError('invalid_input', error.message);
  }
  return new RequestError('internal_error', 'The server could not complete the request');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {code, message, issues} = toRequestError(error);
  if (code === 'internal_error') {
    request.log.error({err: error}, 'Request failed');
  }
  reply.code(ERROR_STATUSES[code]).send({code, message, issues} satisfies ErrorResponse);
}
