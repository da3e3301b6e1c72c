import { tasksDue } from '@ms-monitoring/core/schedule';
import type { TaskType } from '@ms-monitoring/core/tasks';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePatient } from '../../contexts/PatientContext';
import { useNow } from '../../hooks/useNow';
import { ActionButton } from '../common/ActionButton';
import { Row } from '../common/Layout';

/** Done, and beside it the task that Home would list first. */
export function ResultActions({ after, onDone }: { after: TaskType; onDone: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const others = tasksDue(usePatient().scheduleFacts, useNow()).filter(({ taskType }) => taskType !== after);
  const next = others.find(({ status }) => status === 'overdue') ?? others.find(({ status }) => status === 'due');
  return (
    <Row gap="small" wrap>
      <ActionButton label={t('common.done')} onPress={onDone} style={styles.button} />
      {next && (
        <ActionButton
          kind="secondary"
          label={t('result.nextTask', { task: t(`tasks.${next.taskType}`) })}
          onPress={() => navigation.dispatch(StackActions.replace('Task', { taskType: next.taskType }))}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
