import { zodResolver } from '@hookform/resolvers/zod';
import { dayIn } from '@ms-monitoring/core/calendar';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { FormField } from '../../components/common/FormField';
import { Notice } from '../../components/common/Notice';
import { Page } from '../../components/common/Page';
import { CallButton } from '../../components/profile/CallButton';
import { changeFormSchema, NO_ANSWERS } from '../../components/reports/changeForm';
import { ChangeQuestions } from '../../components/reports/ChangeQuestions';
import { EmergencySigns } from '../../components/reports/EmergencySigns';
import { FormPage } from '../../components/reports/FormPage';
import { MatchingTests } from '../../components/reports/MatchingTests';
import { NoteField } from '../../components/reports/NoteField';
import { ReportDelivery } from '../../components/reports/ReportDelivery';
import { useSaveReport } from '../../components/reports/useSaveReport';
import { usePatient } from '../../contexts/PatientContext';
import { useCramped } from '../../hooks/useCramped';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routes';

/** "Something has changed": the emergency signs, the questions, and what became of the answers. */
export function ReportScreen({ navigation }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const today = dayIn(usePatient().scheduleFacts.timeZone, useNow());
  const [signsRead, setSignsRead] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(changeFormSchema(today)),
    defaultValues: NO_ANSWERS,
  });
  const save = useSaveReport();
  const header = { title: useCramped() ? t('reports.kinds.change') : t('reports.title'), onBack: navigation.goBack };

  if (!signsRead) {
    return (
      <Page {...header} footer={<ActionButton label={t('reports.noEmergency')} onPress={() => setSignsRead(true)} />}>
        <EmergencySigns />
      </Page>
    );
  }
  if (save.data?.kind === 'change') {
    return (
      <Page {...header} footer={<ActionButton label={t('common.done')} onPress={navigation.goBack} />}>
        <ReportDelivery id={save.data.id} />
        <Notice icon="time-outline" title={t('reports.notLive')} message={t('reports.whenToCall')}>
          <CallButton to="team" />
        </Notice>
        <MatchingTests report={save.data} onOpen={(taskType) => navigation.replace('Task', { taskType })} />
      </Page>
    );
  }
  return (
    <FormPage
      title={header.title}
      formState={formState}
      save={save}
      onSubmit={handleSubmit((content) => save.mutate(content))}
    >
      <ChangeQuestions control={control} today={today} />
      <NoteField control={control} name="note" label={t('reports.note')} />
      <FormField
        control={control}
        name="callBack"
        label={t('reports.callBackNumber')}
        inputMode="tel"
        autoComplete="tel"
      />
    </FormPage>
  );
}
