import {
  currentMember,
  currentMembers,
  householdOf,
  type Args,
  type Household,
  type Id,
  type Member,
  type Notification,
  type Rows,
} from '@family-chores/core';
import { createSelector } from '@reduxjs/toolkit';
import type { Notice, State } from './state';
import { replay } from './sync/replay';

type Selector<Value> = (state: State) => Value;

export const selectMemberId: Selector<Id | null> = (state) => state.login?.account.memberId ?? null;

/** The household as this device shows it, unsent changes included. */
export const selectRows: Selector<Rows> = createSelector(
  [(state: State) => state.confirmed, (state: State) => state.queue, selectMemberId],
  replay,
);

export const selectHousehold: Selector<Household | undefined> = (state) =>
  householdOf(selectRows(state));

export const selectMe: Selector<Member | undefined> = (state) =>
  currentMember(selectRows(state), selectMemberId(state));

export const selectMembers: Selector<Member[]> = createSelector(
  [(state: State) => selectRows(state).members],
  (members) => currentMembers({ members }),
);

/** `fetching` is a member whose household has not reached this device yet. */
export type Phase = 'loading' | 'signed_out' | 'no_household' | 'fetching' | 'member';

export const selectPhase: Selector<Phase> = (state) => {
  if (!state.isLoaded) return 'loading';
  if (state.login === null) return 'signed_out';
  if (selectMemberId(state) === null) return 'no_household';
  return selectMe(state) ? 'member' : 'fetching';
};

export const selectIsOffline: Selector<boolean> = (state) =>
  state.trouble?.code === 'needs_connection';

/** Having read a notification is not a change that anyone thinks of as theirs. */
export const selectWaitingCount: Selector<number> = (state) =>
  state.queue.filter(({ command }) => command.type !== 'notification.read').length;

export const selectNotices: Selector<Notice[]> = createSelector(
  [(state: State) => state.notices, (state: State) => state.awaitedIds],
  (notices, awaitedIds) => notices.filter(({ command }) => !awaitedIds.includes(command.id)),
);

/** Newest first. */
export const selectNotifications: Selector<Notification[]> = createSelector(
  [(state: State) => selectRows(state).notifications],
  (notifications) => Object.values(notifications).sort((a, b) => b.createdAt - a.createdAt),
);

/** A Mark paid that the server has not answered. It will go through, so nobody should pay again. */
export function selectUnansweredPayment(
  state: State,
  childId: Id,
): Args<'payout.markPaid'> | undefined {
  return state.queue
    .flatMap(({ command }) => (command.type === 'payout.markPaid' ? [command.args] : []))
    .find((payment) => payment.childId === childId);
}
