import type { PatientDetail } from '@ms-monitoring/core/api/clinic';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../services/api';
import { shareFile } from '../../../services/device/files';
import { ActionButton } from '../../common/ActionButton';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { FailureText } from '../../common/FailureText';
import { Row } from '../../common/Layout';

const FILES = [
  { format: 'csv', extension: 'csv', mimeType: 'text/csv' },
  { format: 'fhir', extension: 'json', mimeType: 'application/fhir+json' },
] as const;

export function DownloadCard({ detail: { id, reference } }: { detail: PatientDetail }) {
  const { t } = useTranslation();
  const download = useMutation({
    async mutationFn({ format, extension, mimeType }: (typeof FILES)[number]) {
      const text = await api('downloadResults', { params: { id }, query: { format } });
      await shareFile({ name: `results-${reference}.${extension}`, mimeType, text });
    },
  });
  return (
    <Card title={t('clinic.record.download')}>
      <AppText tone="muted">{t('clinic.record.downloadHint')}</AppText>
      <Row wrap>
        {FILES.map((file) => (
          <ActionButton
            key={file.format}
            kind="secondary"
            icon="download-outline"
            label={t(`clinic.record.formats.${file.format}`)}
            busy={download.isPending && download.variables === file}
            onPress={() => download.mutate(file)}
          />
        ))}
      </Row>
      <FailureText error={download.error} />
    </Card>
  );
}
