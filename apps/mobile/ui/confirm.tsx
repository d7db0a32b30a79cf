import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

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
      {asked && (
        <Sheet title={asked.title} onClose={() => answer(false)}>
          <Text style={{ paddingHorizontal: 4 }}>{asked.detail}</Text>
          <Button
            kind={asked.isSafe ? 'primary' : 'danger'}
            label={asked.yes}
            onPress={() => answer(true)}
          />
          <Button kind="secondary" label={asked.no ?? 'Cancel'} onPress={() => answer(false)} />
        </Sheet>
      )}
    </ConfirmContext>
  );
}
