import type { Measure, Series } from '@ms-monitoring/core/measures';
import type { Session } from '@ms-monitoring/core/session/schema';
import { followedMeasures, setupChange } from '@ms-monitoring/core/trends/comparable';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatInstant, formatNumber } from '../../utils/format';
import { unitText } from '../../utils/wording';
import { scaleText, validationNotes } from '../charts/wording';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { Stat, StatCell, StatGrid, StatTile } from '../common/Stat';
import { seriesName } from '../findings/names';
import { ChangeLine } from './ChangeLine';

const ABSENT_TEXTS = {
  none: 'result.noValue',
  notTested: 'common.notTested',
  notMeasured: 'common.notMeasured',
} as const;

interface ScoresProps {
  session: Session;
  previous?: Session;
  /** Says why there is nothing to compare with. */
  withoutPrevious?: string;
  timeZone: string;
  /** Stands between the lead measure and the others. */
  children?: ReactNode;
}

/** Every measure of a session, each with its change from `previous`. A hand is compared with the same hand. */
export function Scores({ session, previous, withoutPrevious, timeZone, children }: ScoresProps) {
  const { t } = useTranslation();
  const measures = followedMeasures(session.taskType);
  const [lead, ...others] = measures;
  if (!lead) return null;

  function statOf(measure: Measure, series: Series) {
    const value = series.read(session);
    if (value === undefined) {
      const tested = measures.some(
        (other) => other.series.find(({ id }) => id === series.id)?.read(session) !== undefined,
      );
      return { value: t(ABSENT_TEXTS[tested ? (measure.absentAs ?? 'none') : 'notTested']), absent: true };
    }
    return {
      value: formatNumber(value, measure.decimals),
      unit: unitText(measure, value),
      children: previous && <ChangeLine measure={measure} value={value} before={series.read(previous)} />,
    };
  }
  const sideBySide = (measure: Measure) => (
    <StatGrid>
      {measure.series.map((series) => (
        <StatCell key={series.id} label={seriesName(session.taskType, series.id)} {...statOf(measure, series)} />
      ))}
    </StatGrid>
  );

  const [only, second] = lead.series;
  const differs = previous && setupChange(previous, session);
  const captions = [
    scaleText(lead),
    ...validationNotes([session]),
    previous
      ? t('comparison.lastTime', { date: formatInstant(previous.endedAt, 'medium', timeZone) })
      : withoutPrevious,
    differs && t(`comparison.setupDiffers.${differs}`),
  ];
  return (
    <>
      <Card title={t(`measures.${lead.id}`)}>
        {only && !second ? <Stat large {...statOf(lead, only)} /> : sideBySide(lead)}
        <Column gap="hair">
          {captions.map(
            (text) =>
              text && (
                <AppText key={text} variant="caption" tone="muted">
                  {text}
                </AppText>
              ),
          )}
        </Column>
      </Card>
      {children}
      {second
        ? others.map((measure) => (
            <Card key={measure.id} title={t(`measures.${measure.id}`)}>
              {sideBySide(measure)}
            </Card>
          ))
        : others.length > 0 && (
            <StatGrid>
              {others.flatMap((measure) =>
                measure.series.map((series) => (
                  <StatTile key={measure.id} label={t(`measures.${measure.id}`)} {...statOf(measure, series)} />
                )),
              )}
            </StatGrid>
          )}
    </>
  );
}
