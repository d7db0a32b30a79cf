import { selectMembers } from '@family-chores/client';
import type { Id, Instant, Invite, Role } from '@family-chores/core';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useClient, useStored } from '@/features/shell/client';
import { useNow } from '@/features/shell/home';
import { useAttempt } from '@/features/shell/use-attempt';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Note, Problem } from '@/ui/note';
import { QrCode } from '@/ui/qr-code';
import { goBack, Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  code: { letterSpacing: 4 },
  countdown: { fontVariant: ['tabular-nums'] },
});

const ROLES: { value: Role; label: string }[] = [
  { value: 'child', label: 'Child' },
  { value: 'parent', label: 'Parent' },
];

const NO_ADDRESS = {
  message: 'There is no QR code, as no other device can reach this server',
  advice: 'Whoever runs it can connect it to the home network, or give it a public address.',
};

type Shown = Invite & { expiresAt: Instant; memberIdsBefore: Id[] };

function Code({ invite: { code, link, expiresAt, expiresInMs } }: { invite: Shown }): ReactNode {
  const seconds = Math.ceil(Math.min(expiresAt - useNow(1000), expiresInMs) / 1000);
  if (seconds <= 0)
    return (
      <EmptyState emoji="⌛" title="This code has run out" advice="Regenerate makes a new one." />
    );
  return (
    <Column gap={8} style={styles.centred}>
      {link === null ? (
        <Note tone="waiting" words={NO_ADDRESS} />
      ) : (
        <QrCode text={link} label="Invite QR code" size={248} />
      )}
      <Text kind="title" selectable testID="invite-code" style={styles.code}>
        {`${code.slice(0, 4)}-${code.slice(4)}`}
      </Text>
      <Text role="timer" quiet style={styles.countdown}>
        {`Works once, for ${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
      </Text>
      {link !== null && (
        <Text kind="small" quiet centred selectable>
          {link}
        </Text>
      )}
    </Column>
  );
}

export function InviteScreen(): ReactNode {
  const client = useClient();
  const members = useStored(selectMembers);
  const { run, isBusy, problem } = useAttempt();
  const [invite, setInvite] = useState<Shown | null>(null);
  const role = invite?.role ?? 'child';

  const make = useCallback(
    async (wanted: Role, replaces?: Id) => {
      const memberIdsBefore = selectMembers(client.store.getState()).map(({ id }) => id);
      const made = await run(() => client.createInvite({ role: wanted, replaces }));
      if (made)
        setInvite({
          ...made.value,
          expiresAt: client.now() + made.value.expiresInMs,
          memberIdsBefore,
        });
    },
    [client, run],
  );
  useEffect(() => void make('child'), [make]);

  const newcomer = invite && members.find(({ id }) => !invite.memberIdsBefore.includes(id));
  if (newcomer) {
    return (
      <Screen title="Invite">
        <EmptyState
          emoji={newcomer.avatar}
          title={`${newcomer.name} joined`}
          advice="You can give them tasks now."
        >
          <Button label="Done" onPress={goBack} />
          <Button
            kind="secondary"
            label="Invite someone else"
            busy={isBusy}
            onPress={() => void make(role)}
          />
        </EmptyState>
        <Problem words={problem} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Invite"
      footer={
        <Button
          kind="secondary"
          icon="regenerate"
          label="Regenerate"
          busy={isBusy}
          onPress={() => void make(role, invite?.id)}
        />
      }
    >
      <Segmented
        options={ROLES}
        value={role}
        onChange={(wanted) => void make(wanted, invite?.id)}
      />
      <Problem words={problem} />
      {invite && (
        <Card>
          <Code key={invite.id} invite={invite} />
        </Card>
      )}
      <Text quiet centred>
        {role === 'child'
          ? "Point the camera of your child's device at the code. They need no email."
          : 'Whoever uses this code can approve, pay and change settings, just like you.'}
      </Text>
    </Screen>
  );
}
