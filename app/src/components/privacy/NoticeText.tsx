import { NOTICE_PARTS, type PrivacyNotice } from '@ms-monitoring/core/api/privacyNotice';
import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export const versionFacts = ({ version, publishedAt }: PrivacyNotice) => ({
  version,
  date: formatInstant(publishedAt, 'medium'),
});

export function NoticeText({ notice }: { notice: PrivacyNotice }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText tone="muted">{t('privacyNotice.version', versionFacts(notice))}</AppText>
      {NOTICE_PARTS.filter((part) => notice[part]).map((part) => (
        <Card key={part} title={t(`privacyNotice.parts.${part}`)}>
          <AppText selectable>{notice[part]}</AppText>
        </Card>
      ))}
    </>
  );
}
