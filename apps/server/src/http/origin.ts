import type { FastifyRequest } from 'fastify';
import { cookieName } from '../auth/session-cookie';
import type { Services } from '../services';
import { Refused } from './refused';

/**
 * A browser attaches the cookie whichever site is asking, even another port of this host. So a
 * request that changes something or opens a socket must come from our own pages.
 */
export function checkOrigin(request: FastifyRequest, { identity, publicUrl }: Services): void {
  const { origin, authorization, upgrade } = request.headers;
  const isRead = ['GET', 'HEAD'].includes(request.method) && upgrade === undefined;
  if (isRead || authorization !== undefined) return;

  const isOurs = [publicUrl, `http://${request.host}`, `https://${request.host}`].includes(
    origin ?? '',
  );
  const isAnonymousProgram = origin === undefined && !(cookieName(identity) in request.cookies);
  if (!isOurs && !isAnonymousProgram) throw new Refused('wrong_origin');
}
