import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';
import { usePause } from './use-pause';

interface Question {
  title: string;
  detail: string;
  yes: string;
  no?: string;
  /** For a step that takes nothing away. */
  isSafe?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));

export function useConfirm(): Confirm {
  return use(ConfirmContext);
}

function QuestionSheet({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer: (isYes: boolean) => void;
}): ReactNode {
  const { title, detail, yes, no = 'Cancel', isSafe } = question;
  const [isPaused] = usePause({ atFirst: true });
  return (
    <Sheet title={title} onClose={() => onAnswer(false)}>
      <Text style={{ paddingHorizontal: 4 }}>{detail}</Text>
      <Button
        kind={isSafe ? 'primary' : 'danger'}
        label={yes}
        disabled={isPaused}
        onPress={() => onAnswer(true)}
      />
      <Button kind="secondary" label={no} onPress={() => onAnswer(false)} />
    </Sheet>
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [asked, setAsked] = useState<(Question & { resolve: (isYes: boolean) => void }) | null>(
    null,
  );
  const confirm: Confirm = useCallback(
    (question) => new Promise((resolve) => setAsked({ ...question, resolve })),
    [],
  );

  function answer(isYes: boolean): void {
    setAsked(null);
    asked?.resolve(isYes);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && <QuestionSheet question={asked} onAnswer={answer} />}
    </ConfirmContext>
  );
}
