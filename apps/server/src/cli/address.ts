import { networkInterfaces } from 'node:os';
import type { Settings } from './settings';

const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vbox|vEthernet|tun|tap|utun|wg|zt|tailscale)/i;
const PRIVATE = /^(192\.168\.|10\.|172\.(1[6-9]|2\d|3[01])\.)/;

/** The address at which the home network reaches a server listening on `host`, if it can. */
export function lanAddress(host: string, interfaces = networkInterfaces()): string | null {
  if (/^(localhost$|127\.|::1$)/.test(host)) return null;
  if (host !== '0.0.0.0' && host !== '::') return host.includes(':') ? `[${host}]` : host;

  const candidates = Object.entries(interfaces).flatMap(([name, addresses = []]) =>
    addresses
      .filter(
        ({ family, internal, address }) =>
          family === 'IPv4' && !internal && !address.startsWith('169.254.'),
      )
      .map(({ address }) => ({
        address,
        rank: Number(VIRTUAL.test(name)) * 2 + Number(!PRIVATE.test(address)),
      })),
  );
  return candidates.sort((one, other) => one.rank - other.rank)[0]?.address ?? null;
}

/** The address to hand to the family. */
export function serverUrl(
  { publicUrl, host }: Pick<Settings, 'publicUrl' | 'host'>,
  port: number,
): string {
  return publicUrl ?? `http://${lanAddress(host) ?? 'localhost'}:${port}`;
}
