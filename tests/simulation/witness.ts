import type { CommandResult, Role, SyncReply } from '@family-chores/core';
import assert from 'node:assert/strict';
import type { Message } from './network';

export type Witness = ReturnType<typeof createWitness>;

/** Watches everything that the server says, whether or not it arrives. */
export function createWitness(roleOf: (memberId: string) => Promise<Role>) {
  const results = new Map<string, CommandResult>();

  return {
    results,
    /** The rules of visibility are restated here, so that a fault in core cannot hide itself. */
    async watch({ url, request }: Message, reply: SyncReply) {
      if (!url.endsWith('/sync') || !reply.rows) return;
      for (const result of reply.results) {
        assert.deepEqual(
          result,
          results.get(result.id) ?? result,
          'A resend got a different result',
        );
        results.set(result.id, result);
      }

      const { memberId } = JSON.parse(request.body as string);
      const { payouts = [], entries = [], notifications = [], payoutLines, reminders } = reply.rows;
      assert.equal(payoutLines ?? reminders, undefined, "The server's own tables were sent");
      for (const { recipientId } of notifications) {
        assert.equal(recipientId, memberId, "Someone else's notification was sent");
      }
      if ((await roleOf(memberId)) === 'parent') return;
      for (const { childId } of [...payouts, ...entries]) {
        assert.equal(childId, memberId, "Another child's money was sent");
      }
    },
  };
}
