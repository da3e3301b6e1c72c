import { useCallback, useState, type ReactNode } from 'react';
import { ConfirmDialog, type Question } from '../components/common/ConfirmDialog';

/** Asks before a step that is hard to undo. Render `dialog`; it closes with the screen that asked. */
export function useConfirm(): { confirm: (question: Question) => Promise<boolean>; dialog: ReactNode } {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const confirm = useCallback(
    (question: Question) =>
      new Promise<boolean>((resolve) => {
        const answer = (confirmed: boolean) => {
          setDialog(null);
          resolve(confirmed);
        };
        setDialog(<ConfirmDialog question={question} onAnswer={answer} />);
      }),
    [],
  );
  return { confirm, dialog };
}
