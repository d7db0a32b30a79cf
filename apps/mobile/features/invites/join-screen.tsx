import { selectMemberId } from '@family-chores/client';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SignInScreen } from '@/features/auth/sign-in-screen';
import { AvatarField } from '@/features/members/avatar-field';
import { useClient, useStored } from '@/features/shell/client';
import { useAttempt, useWords } from '@/features/shell/use-attempt';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { TextField } from '@/ui/field';
import { Note } from '@/ui/note';
import { Screen } from '@/ui/screen';
import { FindInvite, type FoundInvite } from './find-invite';

const NO_EMAIL = {
  message: 'Parents should sign in with email first',
  advice: 'Without one, this device is your only way in.',
};

function Introduce({ invite }: { invite: FoundInvite }): ReactNode {
  const client = useClient();
  const hasEmail = useStored((state) => Boolean(state.login?.account.email));
  const { run, isBusy, problem } = useAttempt();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [name, setName] = useState('');
  const [avatar, setAvatar] = useState<string>();
  const join = (): void => void run(() => client.join({ code: invite.code, name, avatar }));

  if (isSigningIn && !hasEmail) return <SignInScreen />;
  const signIn = (
    <Button compact kind="plain" label="Sign in" onPress={() => setIsSigningIn(true)} />
  );
  return (
    <Screen
      title={`Join ${invite.householdName}`}
      footer={<Button label="Join" busy={isBusy} onPress={join} />}
    >
      {invite.role === 'parent' && !hasEmail && (
        <Note tone="waiting" words={NO_EMAIL} action={signIn} />
      )}
      <TextField
        label="Your name"
        hint={`You're joining as a ${invite.role}.`}
        autoComplete="given-name"
        autoFocus
        value={name}
        onChangeText={setName}
        onSubmitEditing={join}
        problem={problem}
      />
      <AvatarField value={avatar} onChange={setAvatar} />
    </Screen>
  );
}

export function JoinScreen(): ReactNode {
  const words = useWords();
  const { code } = useLocalSearchParams<{ code?: string }>();
  const isMember = useStored(
    (state) => selectMemberId(state) !== null && state.trouble?.code !== 'unknown_session',
  );
  const [invite, setInvite] = useState<FoundInvite | null>(null);

  if (invite) return isMember ? <Redirect href="/" /> : <Introduce invite={invite} />;
  if (!isMember) return <FindInvite linkedCode={code} onFound={setInvite} />;
  const { message, advice } = words({ code: 'already_in_household' });
  return (
    <Screen title="Join">
      <EmptyState emoji="🏠" title={message} advice={advice}>
        <Button label="Go to my tasks" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
