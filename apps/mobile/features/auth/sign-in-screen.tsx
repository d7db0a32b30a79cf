import type { EmailReply } from '@family-chores/core';
import { useState, type ReactNode } from 'react';
import { useClient } from '@/features/shell/client';
import { useAttempt } from '@/features/shell/use-attempt';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/field';
import { Note } from '@/ui/note';
import { Screen } from '@/ui/screen';
import { useToast } from '@/ui/toast';
import { useServerField } from './use-server-field';

const CODE_DIGITS = 6;

export function SignInScreen(): ReactNode {
  const client = useClient();
  const toast = useToast();
  const server = useServerField();
  const { run, isBusy, problem, clear } = useAttempt();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [delivery, setDelivery] = useState<EmailReply['delivery'] | null>(null);

  async function requestCode(): Promise<void> {
    const sent = await run(async () => {
      const chosen = await server.choose();
      return chosen.ok ? client.requestCode(email) : chosen;
    });
    if (!sent) return;
    if (delivery) toast({ message: 'A new code is on its way' });
    setCode('');
    setDelivery(sent.value.delivery);
  }

  const verify = (typed: string): void => void run(() => client.verifyCode(email, typed));

  function typeCode(typed: string): void {
    setCode(typed);
    if (typed.replace(/\D/g, '').length === CODE_DIGITS) verify(typed);
  }

  function startOver(): void {
    clear();
    setDelivery(null);
  }

  if (delivery === null) {
    return (
      <Screen
        title="Sign in"
        footer={<Button label="Send code" busy={isBusy} onPress={() => void requestCode()} />}
      >
        {server.field}
        <TextField
          label="Email"
          hint="You'll get a one-time code. There is no password."
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={server.field === null}
          value={email}
          onChangeText={setEmail}
          onSubmitEditing={() => void requestCode()}
          problem={problem}
        />
      </Screen>
    );
  }

  const where = {
    mail: { message: `We sent a code to ${email.trim()}`, advice: 'It works for ten minutes.' },
    terminal: {
      message: "Your code is in the server's terminal",
      advice: `This server sends no email. Look in the window where it runs for “Sign-in code for ${email.trim().toLowerCase()}”.`,
    },
  };
  return (
    <Screen
      title="Enter your code"
      footer={<Button label="Sign in" busy={isBusy} onPress={() => verify(code)} />}
    >
      <Note tone="progress" words={where[delivery]} />
      <TextField
        key="code"
        label="6-digit code"
        look="code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        onChangeText={typeCode}
        onSubmitEditing={() => verify(code)}
        problem={problem}
      />
      <Button kind="plain" compact label="Send a new code" onPress={() => void requestCode()} />
      <Button kind="plain" compact label="Use another address" onPress={startOver} />
    </Screen>
  );
}
