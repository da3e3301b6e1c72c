import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useFacilityChange } from '../../hooks/useFacilityChange';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import type { Question } from '../common/ConfirmDialog';
import { FailureText } from '../common/FailureText';
import { Column, Row } from '../common/Layout';
import { useCellStyle } from '../common/Stat';

interface EntryRowProps {
  name: string;
  notes: string[];
  /** Asked before `onRemove`. */
  question: Question;
  onRemove: () => Promise<unknown>;
  children?: ReactNode;
}

/** A code, colleague or patient that an administrator can take away. */
export function EntryRow({ name, notes, question, onRemove, children }: EntryRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { confirm, dialog } = useConfirm();
  const remove = useFacilityChange(onRemove);
  return (
    <Column gap="tight" style={styles.entry}>
      <Row wrap>
        <Column gap="hair" style={useCellStyle(160)}>
          <AppText variant="heading" selectable>
            {name}
          </AppText>
          {notes.map((note) => (
            <AppText key={note} tone="muted">
              {note}
            </AppText>
          ))}
        </Column>
        <ActionButton
          kind="destructive"
          label={question.confirmLabel}
          aria-label={t('common.labelled', { label: question.confirmLabel, value: name })}
          busy={remove.isPending}
          onPress={async () => (await confirm({ ...question, destructive: true })) && remove.mutate()}
        />
      </Row>
      {children}
      <FailureText error={remove.error} />
      {dialog}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  entry: { borderTopWidth: 1, borderColor: colors.hairline, paddingTop: SPACE.gap },
}));
