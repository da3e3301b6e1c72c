import type { TaskType } from '@ms-monitoring/core/tasks';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';

export function FirstStep({ taskType }: { taskType: TaskType }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Column gap="tight">
        <AppText variant="heading" tone="accent" level={2}>
          {t('home.first.title')}
        </AppText>
        <AppText>{t('home.first.message')}</AppText>
      </Column>
      <ActionButton
        label={t('home.first.start', { task: t(`tasks.${taskType}`) })}
        onPress={() => navigation.navigate('Task', { taskType })}
      />
    </Card>
  );
}
