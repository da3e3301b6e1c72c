import type { Purpose } from '@ms-monitoring/core/api/account';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePatient, usePatientData } from '../../contexts/PatientContext';
import { useConfirm } from '../../hooks/useConfirm';

/** Changes of consent, each made only after its consequences have been confirmed. Render `dialog`. */
export function useConsentChange() {
  const { t } = useTranslation();
  const data = usePatientData();
  const { account, notSharedCount } = usePatient();
  const { confirm, dialog } = useConfirm();
  const change = useMutation({
    // Consent may have changed elsewhere while a question was open, so it is read afresh.
    mutationFn: ({ sendNotShared, ...choices }: Partial<Record<Purpose | 'sendNotShared', boolean>>) =>
      data.changeConsent({ ...data.view.consent, ...choices }, { sendNotShared }),
  });

  const askToSend = () =>
    confirm({
      title: t('myData.sendTitle', { count: notSharedCount }),
      message: t('myData.sendMessage'),
      confirmLabel: t('myData.send'),
      cancelLabel: t('myData.keep'),
      defaultsToNo: true,
    });

  function askToSwitch(purpose: 'monitoring' | 'sharing', isOn: boolean) {
    const wording = `myData.${isOn ? 'switchOn' : 'switchOff'}.${purpose}` as const;
    const use = t(`consent.${purpose}Purpose`, { facility: account.facility?.name ?? t('consent.yourFacility') });
    const granting = purpose === 'sharing' ? `${use} ${t('myData.reappear')}` : use;
    return confirm({
      title: t(`${wording}.title`),
      message: isOn ? granting : t(`myData.switchOff.${purpose}.message`),
      confirmLabel: t(`${wording}.confirm`),
      destructive: !isOn,
    });
  }

  async function switchTo(purpose: Purpose, isOn: boolean) {
    if (purpose !== 'reminders' && !(await askToSwitch(purpose, isOn))) return;
    const sendNotShared = purpose === 'sharing' && isOn && notSharedCount > 0 && (await askToSend());
    change.mutate({ [purpose]: isOn, sendNotShared });
  }

  async function sendNotShared() {
    if (await askToSend()) change.mutate({ sendNotShared: true });
  }

  return { switchTo, sendNotShared, busy: change.isPending, error: change.error, dialog };
}

export type ConsentChange = ReturnType<typeof useConsentChange>;
