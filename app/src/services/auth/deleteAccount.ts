import { isApiError, isOutage } from '../api/ApiError';
import type { AuthSession } from './authSession';

/** The server's receipt comes first: a wiped phone could not ask again. */
export async function deleteAccount(auth: AuthSession): Promise<void> {
  const { api } = auth;
  try {
    await api('requestDeletion');
  } catch (error) {
    // If only the reply was lost, any other request hears of the deletion, and that wipes the phone.
    const answer = isOutage(error) ? await api('getAccount').catch((refusal: unknown) => refusal) : error;
    if (isApiError(answer, 'unauthenticated')) auth.explainEnding('deletionNotMade');
    throw error;
  }
  await auth.wipeDevice('accountDeleted');
}
