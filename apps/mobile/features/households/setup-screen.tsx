import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { DeleteAccountSheet } from '@/features/auth/delete-account-sheet';
import { FrontDoor } from '@/features/auth/front-door';
import { useSignOut } from '@/features/auth/use-sign-out';
import { useStored } from '@/features/shell/client';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

export function SetupScreen(): ReactNode {
  const signOut = useSignOut();
  const email = useStored((state) => state.login?.account.email ?? null);
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <FrontDoor
      title="Your household"
      line="Start one for your family, or join the one that they already have."
    >
      <Button icon="add" label="Create a household" onPress={() => router.push('/create')} />
      <Button
        icon="scan"
        kind="secondary"
        label="Join with a code"
        onPress={() => router.push('/join')}
      />
      <Row wrap>
        <Button grow compact kind="plain" label="Sign out" onPress={signOut} />
        <Button
          grow
          compact
          kind="plain"
          label="Delete account"
          onPress={() => setIsDeleting(true)}
        />
      </Row>
      {isDeleting && <DeleteAccountSheet name={email} onClose={() => setIsDeleting(false)} />}
    </FrontDoor>
  );
}
