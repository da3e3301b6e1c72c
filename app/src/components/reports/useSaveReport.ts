import { reportSchema, type Report } from '@ms-monitoring/core/reports/report';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { usePatientData } from '../../contexts/PatientContext';

type WithoutIdentity<One> = One extends Report ? Omit<One, 'id' | 'patientId' | 'madeAt'> : never;
export type ReportContent = WithoutIdentity<Report>;

/** Saves one report, however often it is called. Its `data` is the report, once that is on disk. */
export function useSaveReport() {
  const { save, store, nowMs } = usePatientData();
  const [id] = useState(() => randomUUID());
  return useMutation({
    async mutationFn(content: ReportContent) {
      const report = reportSchema.parse({
        id,
        patientId: store.vault.userId,
        madeAt: new Date(nowMs()).toISOString(),
        ...content,
      });
      await save(store.reports, report);
      return report;
    },
  });
}

export type SaveReport = ReturnType<typeof useSaveReport>;
