import { selectRows, selectWaitingCount } from '@family-chores/client';
import { isOnlyParent } from '@family-chores/core';
import { useClient } from '@/features/shell/client';
import { useWords } from '@/features/shell/use-attempt';
import { useConfirm } from '@/ui/confirm';
import { useToast } from '@/ui/toast';

/** Signs out, asking first if that would lose changes or the only way in. */
export function useSignOut(): () => void {
  const client = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const words = useWords();

  async function signOut(): Promise<void> {
    const state = client.store.getState();
    const waiting = selectWaitingCount(state);
    const { email, memberId } = state.login?.account ?? {};
    // With no email there is no way back in, and nobody else could run the household.
    if (memberId && !email && isOnlyParent(selectRows(state), memberId)) {
      return toast(words({ code: 'last_parent' }));
    }
    const warnings = [
      waiting > 0 &&
        `${waiting === 1 ? '1 change has' : `${waiting} changes have`} not been sent yet, and will be lost.`,
      memberId &&
        !email &&
        "This account has no email, so you won't be able to sign back in to it.",
    ].filter(Boolean);
    const question = { title: 'Sign out?', detail: warnings.join('\n\n'), yes: 'Sign out anyway' };
    if (warnings.length === 0 || (await confirm(question))) await client.signOut();
  }

  return () => void signOut();
}
