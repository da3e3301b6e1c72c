import { useTranslation } from 'react-i18next';
import { CUES, playCue } from '../../services/device/walkCues';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { TappableCard } from '../common/Card';
import { IconDisc } from '../common/IconDisc';
import { IconLine } from '../common/IconLine';
import { Column, Row } from '../common/Layout';
import { Page } from '../common/Page';
import { StepHeading } from '../common/StepHeading';
import type { Practice } from '../task/TaskFrame';

/** Practice for the walk is its signals: a practice walk would tire the patient before the real one. */
export function CuePractice({ onDone, onLeave }: Practice) {
  const { t } = useTranslation();
  return (
    <Page
      title={t('tasks.walk')}
      onBack={onLeave}
      footer={<ActionButton label={t('walk.practice.done')} onPress={onDone} />}
    >
      <StepHeading title={t('walk.practice.title')} subtitle={t('walk.practice.subtitle')} />
      {CUES.map((cue) => (
        <TappableCard key={cue} onPress={() => playCue(cue)}>
          <Row>
            <IconDisc name="volume-high-outline" />
            <Column gap="hair" grow>
              <AppText variant="strong">{t(`walk.cues.${cue}`)}</AppText>
              <AppText tone="muted">{t(`walk.cues.${cue}Hint`)}</AppText>
            </Column>
          </Row>
        </TappableCard>
      ))}
      <IconLine icon="lock-closed-outline" tone="muted" text={t('walk.lock.explanation')} />
    </Page>
  );
}
