import type { FastifyRequest } from 'fastify';
import type { Services } from '../services';

const THIS_MACHINE = /^(.+\.)?localhost$|^127\.|^0\.0\.0\.0$|^\[::1?]$/i;

/** An address at which another device can reach this server, which localhost never is. */
export function reachableUrl(
  request: FastifyRequest,
  { publicUrl, lanAddress }: Pick<Services, 'publicUrl' | 'lanAddress'>,
): string | null {
  if (publicUrl !== null) return publicUrl;
  if (!THIS_MACHINE.test(request.hostname)) {
    return request.headers.origin ?? `${request.protocol}://${request.host}`;
  }
  const address = lanAddress();
  return address === null ? null : `http://${address}:${request.socket.localPort}`;
}
