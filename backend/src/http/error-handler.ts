import { ERROR_STATUS } from '@rehab-sport/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isSessionGone, isUnreachable } from '../db/failures';
import { ApiError, databaseUnreachable, invalidInput, sessionExpired } from '../errors';

function asRefusal(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    return invalidInput(
      error.validation.map(({ instancePath, message }) => ({
        path: instancePath === '/' ? [error.validationContext ?? 'body'] : instancePath.slice(1).split('/'),
        message: message ?? 'is not valid',
      })),
    );
  }
  if (error.statusCode === 413) {
    return new ApiError('too_large', `The body may have at most ${request.routeOptions.bodyLimit} bytes.`);
  }
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalid_input', error.message);
  if (isSessionGone(error)) return sessionExpired();

  request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  return isUnreachable(error)
    ? databaseUnreachable()
    : new ApiError('server_error', 'Something went wrong on our side.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { code, message, details } = asRefusal(error, request);
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  return reply.code(ERROR_STATUS[code]).send({ code, message, ...details });
}
