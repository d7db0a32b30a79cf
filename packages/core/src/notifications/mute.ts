import { accept, needsNothing, type Command } from '../commands/command';

/** A muted kind is not pushed. It still appears in the app's own list. */
export const muteNotifications: Command<'notification.mute'> = {
  who: 'members',
  mayQueue: true,
  needs: needsNothing,
  run(_rows, { kind, muted }, { actor }) {
    const others = actor.mutedKinds.filter((other) => other !== kind);
    return accept({ members: [{ ...actor, mutedKinds: muted ? [...others, kind] : others }] });
  },
};
