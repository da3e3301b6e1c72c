import type { Finding, Headline } from '@ms-monitoring/core/trends/finding';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { rangeText, numberText, subjectText } from '../charts/wording';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import type { Audience } from './types';

const ICONS: Record<Finding, IconName> = {
  largeDrop: 'repeat-outline',
  changedWorse: 'chatbubbles-outline',
  changedBetter: 'trending-up-outline',
  returning: 'hourglass-outline',
  recovered: 'return-up-forward-outline',
  worse: 'swap-vertical-outline',
  better: 'swap-vertical-outline',
  usual: 'checkmark-circle-outline',
  building: 'hourglass-outline',
  learning: 'school-outline',
};

export function CalmNote({
  icon,
  title,
  message,
  facts = [],
}: {
  icon: IconName;
  title: string;
  message: string;
  facts?: string[];
}) {
  return (
    <Card>
      <Column gap="tight">
        <Row gap="small" style={styles.title}>
          <Icon name={icon} />
          <AppText variant="strong" level={2}>
            {title}
          </AppText>
        </Row>
        <AppText>{message}</AppText>
        {facts.map((fact) => (
          <AppText key={fact} variant="caption" tone="muted">
            {fact}
          </AppText>
        ))}
      </Column>
    </Card>
  );
}

/** What the newest result means, in words. Nothing is red: the app cannot know why a score moved. */
export function HeadlineNote({
  headline: { finding, subjects },
  audience,
}: {
  headline: Headline;
  audience: Audience;
}) {
  const { t } = useTranslation();
  const measure = subjects[0]?.measure;
  const isOutside = finding === 'worse' || finding === 'better';
  const sentences = [
    t(`note.${audience}.${finding}`),
    finding === 'better' && measure?.risesWithPractice && t('note.practice'),
    isOutside && audience === 'clinician' && !measure?.realChange && t('note.rangeOnly'),
  ];
  const facts = subjects.flatMap(({ measure, seriesId, point: { value, range } }) =>
    range && finding !== 'usual'
      ? t('note.subject', {
          subject: subjectText(measure, seriesId),
          value: numberText(measure, value),
          range: rangeText(measure, range),
        })
      : [],
  );
  return (
    <CalmNote
      icon={ICONS[finding]}
      title={t(`note.titles.${finding}`)}
      message={sentences.filter(Boolean).join(' ')}
      facts={facts}
    />
  );
}

const styles = StyleSheet.create({ title: { alignItems: 'flex-start' } });
