import { consentCovers } from '@ms-monitoring/core/api/consentText';
import type { MailChoice } from '@ms-monitoring/core/reminderMail';
import { queryOptions, useMutation, useQueryClient } from '@tanstack/react-query';
import { usePatient } from '../contexts/PatientContext';
import { api } from '../services/api';

export const reminderMailQuery = queryOptions({ queryKey: ['reminderMail'], queryFn: () => api('getReminderMail') });

/** What a patient who wants reminders must still agree to before they can come by e-mail. */
export function useMailNeeds(): 'facility' | 'sharing' | 'newText' | undefined {
  const { account, consent } = usePatient();
  if (!account.facility) return 'facility';
  if (!consent.sharing) return 'sharing';
  return consentCovers(account.consent, 'email') ? undefined : 'newText';
}

export function useMailChange() {
  const client = useQueryClient();
  const { queryKey } = reminderMailQuery;
  return useMutation({
    // A wheel reports each time that it passes, and the last one must win.
    scope: { id: 'reminderMail' },
    mutationFn: (body: MailChoice) => api('putReminderMail', { body }),
    onMutate: () => client.cancelQueries({ queryKey }),
    onSuccess: (reply) => client.setQueryData(queryKey, reply),
    // The server may have taken a change whose reply was lost.
    onError: () => void client.invalidateQueries({ queryKey }),
  });
}
