import { SIDES, type Side } from '@ms-monitoring/core/task/sides';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';
import { ConfirmDialog, type Question } from '../common/ConfirmDialog';
import { notify } from '../common/notify';
import { ToggleRow } from '../common/ToggleRow';
import { useUntestable, type BodyPart } from './useUntestable';

interface SkipSideButtonProps {
  part: BodyPart;
  side: Side;
  label: string;
  question: Question;
  /** `always` if the patient says that this side can never be tested. That is remembered here. */
  onSkip: (always: boolean) => void;
}

export function SkipSideButton({ part, side, label, question, onSkip }: SkipSideButtonProps) {
  const { t } = useTranslation();
  const [untestable, save] = useUntestable(part);
  const [asking, setAsking] = useState(false);
  const [always, setAlways] = useState(false);

  function answer(confirmed: boolean) {
    setAsking(false);
    setAlways(false);
    if (!confirmed) return;
    if (always) {
      save(SIDES.filter((each) => each === side || untestable.includes(each))).catch(() =>
        notify(t('sides.notSaved'), 'error'),
      );
    }
    onSkip(always);
  }

  return (
    <>
      <ActionButton kind="quiet" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog question={question} onAnswer={answer}>
          <ToggleRow label={t(`sides.${part}.always`)} hint={t('sides.change')} value={always} onChange={setAlways} />
        </ConfirmDialog>
      )}
    </>
  );
}
