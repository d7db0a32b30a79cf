import { selectRows, selectUnansweredPayment } from '@family-chores/client';
import {
  amountText,
  markPaidIntent,
  parseAmount,
  totalMinor,
  unpaidLines,
  type Id,
  type UnpaidLine,
} from '@family-chores/core';
import { useState, type ReactNode } from 'react';
import { useClient, useStored } from '@/features/shell/client';
import { useHome } from '@/features/shell/home';
import { useAttempt } from '@/features/shell/use-attempt';
import { locale } from '@/platform/locale';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/field';
import { money } from '@/ui/money';
import { Note } from '@/ui/note';
import { Sheet } from '@/ui/sheet';
import { useToast } from '@/ui/toast';
import { usePause } from '@/ui/use-pause';

interface Props {
  childId: Id;
  name: string;
  onClose: () => void;
}

function describeDifference(differenceMinor: number, currency: string): string {
  if (differenceMinor === 0) return 'Hand the money over yourself. This only writes it down.';
  const amount = money(Math.abs(differenceMinor), currency);
  return differenceMinor > 0
    ? `${amount} stays owed for next time.`
    : `${amount} comes off next time.`;
}

export function PaySheet({ childId, name, onClose }: Props): ReactNode {
  const client = useClient();
  const toast = useToast();
  const { currency } = useHome().household;
  const { run, isBusy, problem } = useAttempt();
  const [isPaused] = usePause({ atFirst: true });
  const linesNow = (): UnpaidLine[] => unpaidLines(selectRows(client.store.getState()), childId);
  // What is paid is what was on show, so it holds still while the parent counts out the money.
  const [lines, setLines] = useState(linesNow);
  const [typed, setTyped] = useState<string | null>(null);
  const isSettled = useStored((state) =>
    unpaidLines(selectRows(state), childId).every(
      ({ id }) => !lines.some((line) => line.id === id),
    ),
  );

  const isUnanswered = useStored((state) => selectUnansweredPayment(state, childId) !== undefined);
  const total = totalMinor(lines);
  const text = typed ?? amountText(Math.max(total, 0), currency, locale);
  const amount = parseAmount(text, currency, locale);

  async function pay(): Promise<void> {
    const paid = await run(async () => {
      if (!amount.ok) return amount;
      const result = await client.send(markPaidIntent(childId, lines, currency, amount.value));
      if (!result.ok && result.refusal.code === 'total_changed') {
        setLines(linesNow());
        setTyped(null);
      }
      return result;
    });
    if (!paid || !amount.ok) return;
    onClose();
    toast({ message: `Paid ${name} ${money(amount.value, currency)}` });
  }

  if (isSettled && !isBusy) {
    return (
      <Sheet title={`Pay ${name}`} onClose={onClose}>
        <Note
          tone="waiting"
          isAlert
          words={{
            message: 'This is no longer owed',
            advice: 'It has been paid or taken back. Pay Day shows what is left.',
          }}
        />
        <Button label="OK" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={`Pay ${name} ${money(total, currency)}`} onClose={onClose}>
      <TextField
        label="Amount handed over"
        hint={describeDifference(amount.ok ? total - amount.value : 0, currency)}
        inputMode="decimal"
        selectTextOnFocus
        readOnly={isUnanswered}
        value={text}
        onChangeText={setTyped}
        problem={problem}
      />
      <Button
        label="Confirm payment"
        busy={isBusy}
        disabled={isPaused}
        onPress={() => void pay()}
      />
    </Sheet>
  );
}
