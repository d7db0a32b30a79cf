import { isOnlyParent } from '@family-chores/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { DeleteAccountSheet } from '@/features/auth/delete-account-sheet';
import { useSignOut } from '@/features/auth/use-sign-out';
import { HouseholdSettings } from '@/features/households/household-settings';
import { MemberList } from '@/features/members/member-list';
import { useClient, useStored } from '@/features/shell/client';
import { useHome } from '@/features/shell/home';
import { useAttempt } from '@/features/shell/use-attempt';
import { shell } from '@/platform/shell';
import { CardOfRows, Section } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Column } from '@/ui/layout';
import { LinkRow, ListRow } from '@/ui/list-row';
import { Note, Problem } from '@/ui/note';
import { Screen } from '@/ui/screen';

const NO_HTTPS = {
  message: 'Some things need HTTPS',
  advice:
    "At this address the browser won't open the app without a connection, install it, or scan with the camera. Changes that you make offline are still kept.",
};

function Account(): ReactNode {
  const client = useClient();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const home = useHome();
  const email = useStored((state) => state.login?.account.email);
  const { run, problem } = useAttempt();
  const [isDeleting, setIsDeleting] = useState(false);

  async function leave(): Promise<void> {
    const detail =
      'Your tasks stay, under “Former member”. To come back you would need a new invite, and would start afresh.';
    const question = { title: `Leave ${home.household.name}?`, detail, yes: 'Leave' };
    // The only parent is not asked, since all that can follow is the server's explanation.
    if (isOnlyParent(home, home.me.id) || (await confirm(question))) {
      await run(() => client.send({ type: 'member.leave', args: {} }));
    }
  }

  return (
    <Section title="Account">
      <Column gap={8}>
        <Problem words={problem} />
        <CardOfRows>
          <ListRow
            label={email ?? 'No email'}
            detail={email ? 'How you sign in' : 'You joined with an invite'}
          />
          <LinkRow label="Sign out" onPress={signOut} />
          <LinkRow danger label="Leave household" onPress={() => void leave()} />
          <LinkRow danger label="Delete account" onPress={() => setIsDeleting(true)} />
        </CardOfRows>
      </Column>
      {isDeleting && (
        <DeleteAccountSheet name={home.me.name} onClose={() => setIsDeleting(false)} />
      )}
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const { isParent } = useHome();
  return (
    <Screen title="Settings">
      <MemberList />
      {isParent && <HouseholdSettings />}
      <Section title="You">
        <CardOfRows>
          <LinkRow
            label="What to notify you of"
            onPress={() => router.navigate('/settings/notifications')}
          />
          <LinkRow label="Your devices" onPress={() => router.navigate('/settings/devices')} />
        </CardOfRows>
      </Section>
      {shell.lacksHttps && <Note tone="progress" words={NO_HTTPS} />}
      <Account />
    </Screen>
  );
}
