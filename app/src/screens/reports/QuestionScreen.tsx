import { zodResolver } from '@hookform/resolvers/zod';
import { questionField } from '@ms-monitoring/core/reports/report';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Notice } from '../../components/common/Notice';
import { Page } from '../../components/common/Page';
import { FormPage } from '../../components/reports/FormPage';
import { NoteField } from '../../components/reports/NoteField';
import { ReportDelivery } from '../../components/reports/ReportDelivery';
import { useSaveReport } from '../../components/reports/useSaveReport';
import { useCramped } from '../../hooks/useCramped';
import type { ScreenProps } from '../../navigation/routes';

const resolver = zodResolver(z.object({ text: questionField }));

export function QuestionScreen({ navigation }: ScreenProps<'Question'>) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({ resolver, defaultValues: { text: '' } });
  const save = useSaveReport();
  const title = useCramped() ? t('reports.kinds.question') : t('reports.questionTitle');

  if (save.data) {
    return (
      <Page
        title={title}
        onBack={navigation.goBack}
        footer={<ActionButton label={t('common.done')} onPress={navigation.goBack} />}
      >
        <ReportDelivery id={save.data.id} />
        <Notice icon="document-text-outline" message={t('reports.questionKept')} />
      </Page>
    );
  }
  const submit = handleSubmit(({ text }) => save.mutate({ kind: 'question', text }));
  return (
    <FormPage title={title} formState={formState} save={save} onSubmit={submit}>
      <AppText tone="muted">{t('reports.questionIntro')}</AppText>
      <NoteField control={control} name="text" label={t('reports.question')} />
    </FormPage>
  );
}
