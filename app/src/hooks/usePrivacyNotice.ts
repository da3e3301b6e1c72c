import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from '../services/api';

/** The facility is part of the key, so that one's notice never stands in for the next one's. */
export const noticeQuery = (facilityId?: string | null) =>
  queryOptions({ queryKey: ['privacyNotice', facilityId ?? null], queryFn: () => api('getPrivacyNotice') });

export const usePrivacyNotice = (facilityId?: string | null) => useQuery(noticeQuery(facilityId));
