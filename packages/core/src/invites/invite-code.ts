/** No 0, 1, I, L, O or U, which are taken for one another or for V. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 8;

/** Typing ignores case, spaces and dashes. */
export function cleanInviteCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '');
}

export function inviteLink(serverUrl: string, code: string): string {
  return `${serverUrl}/join?code=${code}`;
}

/** The server and code in a scanned or pasted link, or null if it is not an invite. */
export function readInviteLink(text: string): { serverUrl: string; code: string } | null {
  const [, serverUrl, code] = /^(https?:\/\/[^/?#\s]+)\/join\?code=(\w+)/i.exec(text.trim()) ?? [];
  return serverUrl && code ? { serverUrl, code: cleanInviteCode(code) } : null;
}
