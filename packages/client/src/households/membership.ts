import type {
  Invite,
  InvitePreview,
  InviteRequest,
  JoinRequest,
  NewHousehold,
  Result,
} from '@family-chores/core';
import { describeDevice } from '../auth/login';
import { enter } from '../auth/sign-in';
import type { Parts } from '../parts';
import { JOIN_SECRET, SETUP_TOKEN } from '../storage/keys';
import { readValue } from '../storage/read-stored';

export interface Membership {
  keepSetupToken: (token: string) => Promise<void>;
  createHousehold: (household: NewHousehold) => Promise<Result>;
  createInvite: (request: InviteRequest) => Promise<Result<Invite>>;
  /** Says what a code would join, and uses nothing up. */
  previewInvite: (code: string) => Promise<Result<InvitePreview>>;
  join: (request: Pick<JoinRequest, 'code' | 'name' | 'avatar'>) => Promise<Result>;
}

export function createMembership(parts: Parts): Membership {
  const { local, api } = parts;
  const { device } = local;

  /** Kept until a join is answered, so that a lost reply does not cost the invite. */
  async function joinSecret(): Promise<string> {
    const kept = await readValue<string>(device.records, JOIN_SECRET);
    const secret = kept ?? device.randomId();
    if (kept === null) await local.save(() => ({ put: [[JOIN_SECRET, secret]], state: {} }));
    return secret;
  }

  return {
    async keepSetupToken(setupToken) {
      await local.save(() => ({ put: [[SETUP_TOKEN, setupToken]], state: { setupToken } }));
    },

    async createHousehold(household) {
      const setupToken = local.store.getState().setupToken ?? undefined;
      const started = await enter(
        parts,
        await api('POST', '/households', { ...household, setupToken }),
      );
      if (started.ok || started.refusal.code === 'setup_link_needed') {
        await local.save(() => ({ remove: [SETUP_TOKEN], state: { setupToken: null } }));
      }
      return started;
    },

    createInvite: (request) => api('POST', '/invites', request),

    previewInvite: async (code) =>
      api('POST', '/invites/preview', { code, secret: await joinSecret() }),

    async join(request) {
      const body = { ...request, ...describeDevice(device), secret: await joinSecret() };
      const joined = await enter(parts, await api('POST', '/invites/join', body));
      if (joined.ok) await local.save(() => ({ remove: [JOIN_SECRET], state: {} }));
      return joined;
    },
  };
}
