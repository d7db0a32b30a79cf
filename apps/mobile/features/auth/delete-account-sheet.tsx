import { useState, type ReactNode } from 'react';
import { useClient } from '@/features/shell/client';
import { useAttempt } from '@/features/shell/use-attempt';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

/** `name` is what has to be typed. Without one, it is the name that they had in a household. */
export function DeleteAccountSheet({
  name,
  onClose,
}: {
  name: string | null;
  onClose: () => void;
}): ReactNode {
  const client = useClient();
  const { run, isBusy, problem } = useAttempt();
  const [typed, setTyped] = useState('');
  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <Text>
        Your name, email and sign-ins are erased for good. Your tasks stay in History under “Former
        member”.
      </Text>
      <TextField
        label={`Type ${name === null ? 'your name' : `“${name}”`} to confirm`}
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        problem={problem}
      />
      <Button
        kind="danger"
        label="Delete for good"
        busy={isBusy}
        onPress={() => void run(() => client.deleteAccount(typed))}
      />
    </Sheet>
  );
}
