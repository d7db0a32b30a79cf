import { describeRefusal, FORMER_MEMBER, type Refusal } from '@family-chores/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isTransient } from '../db/database';
import { Refused } from './refused';

const STATUSES: Partial<Record<Refusal['code'], number>> = {
  unknown_session: 401,
  signed_out: 401,
  forbidden: 403,
  removed: 403,
  setup_link_needed: 403,
  wrong_member: 403,
  wrong_origin: 403,
  not_found: 404,
  already_in_household: 409,
  last_parent: 409,
  too_large: 413,
  too_many_tries: 429,
  server_fault: 500,
  mail_failed: 502,
  server_busy: 503,
};

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refused) return error.refusal;
  if (error.statusCode === 413) return { code: 'too_large' };
  if (error.statusCode === 404) return { code: 'not_found' };
  if ((error.statusCode ?? 500) < 500) return { code: 'malformed', detail: error.message };
  return { code: isTransient(error) ? 'server_busy' : 'server_fault' };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error);
  const status = STATUSES[refusal.code] ?? 400;
  if (status >= 500 && !(error instanceof Refused)) request.log.error(error, 'A request failed');
  if (refusal.code === 'too_many_tries') {
    reply.header('retry-after', Math.ceil(refusal.retryInMs / 1000));
  }
  const { message } = describeRefusal(refusal, { locale: 'en', nameOf: () => FORMER_MEMBER });
  reply.status(status).send({ error: refusal, message });
}
