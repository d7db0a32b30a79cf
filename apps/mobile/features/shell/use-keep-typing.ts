import { usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';
import { useConfirm } from '@/ui/confirm';
import { goBack } from '@/ui/screen';

/** Asks before a form with changes is left. Gives the way to leave it once they are saved. */
export function useKeepTyping(hasChanges: boolean): (leave?: () => void) => void {
  const confirm = useConfirm();
  const [exit, setExit] = useState<{ leave: () => void } | null>(null);

  usePreventRemove(hasChanges && exit === null, ({ repeat }) => {
    const question = {
      title: 'Discard your changes?',
      detail: "What you typed won't be kept.",
      yes: 'Discard',
      no: 'Keep editing',
    };
    void confirm(question).then((isYes) => isYes && setExit({ leave: repeat }));
  });
  useEffect(() => exit?.leave(), [exit]);

  return (leave = goBack) => setExit({ leave });
}
