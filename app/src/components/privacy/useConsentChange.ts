import type { ConsentChoices, Purpose } from '@ms-monitoring/core/api/account';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePatient, usePatientData } from '../../contexts/PatientContext';
import { useConfirm } from '../../hooks/useConfirm';
import { noticeQuery } from '../../hooks/usePrivacyNotice';
import { currentLanguage } from '../../locales/i18n';

type Change = Partial<Record<Purpose | 'sendNotShared' | 'acceptsNewText', boolean>>;

/** Changes of consent, each made only after its consequences have been confirmed. Render `dialog`. */
export function useConsentChange() {
  const { t } = useTranslation();
  const client = useQueryClient();
  const data = usePatientData();
  const { account, notSharedCount } = usePatient();
  const { confirm, dialog } = useConfirm();
  const change = useMutation({
    mutationFn({ sendNotShared, acceptsNewText, ...choices }: Change) {
      // Only a notice that has been offered on a screen is in the cache.
      const noticeId = client.getQueryData(noticeQuery(account.user.facilityId).queryKey)?.notice?.id;
      return data.changeConsent(choices, {
        sendNotShared,
        acceptsNewText,
        terms: { noticeId, language: currentLanguage() },
      });
    },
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
    return confirm({
      title: t(`${wording}.title`),
      message: t(`${wording}.message`, { facility: account.facility?.name ?? '' }),
      confirmLabel: t(`${wording}.confirm`),
      destructive: !isOn,
    });
  }

  async function switchTo(purpose: Purpose, isOn: boolean) {
    if (purpose !== 'reminders' && !(await askToSwitch(purpose, isOn))) return;
    const sendNotShared = purpose === 'sharing' && isOn && notSharedCount > 0 && (await askToSend());
    change.mutate({ [purpose]: isOn, sendNotShared });
  }

  /** For the screen that shows the whole text, which needs no further question about what is switched on. */
  async function acceptText(switched: Partial<ConsentChoices>, onAccepted: () => void) {
    const { sharing } = data.view.consent;
    if (sharing && switched.sharing === false && !(await askToSwitch('sharing', false))) return;
    const sendNotShared = !sharing && switched.sharing && notSharedCount > 0 && (await askToSend());
    change.mutate({ ...switched, sendNotShared, acceptsNewText: true }, { onSuccess: () => onAccepted() });
  }

  async function sendNotShared() {
    if (await askToSend()) change.mutate({ sendNotShared: true });
  }

  return { switchTo, acceptText, sendNotShared, busy: change.isPending, error: change.error, dialog };
}

export type ConsentChange = ReturnType<typeof useConsentChange>;
