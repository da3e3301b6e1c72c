import { measuresOf, type Measure, type Series } from '@ms-monitoring/core/measures';
import type { Session } from '@ms-monitoring/core/session/schema';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/format';
import { unitText } from '../../utils/wording';
import { Card } from '../common/Card';
import { Stat, StatCell, StatGrid, StatTile } from '../common/Stat';
import { ChangeLine } from './ChangeLine';

const ABSENT_TEXTS = {
  none: 'result.noValue',
  notTested: 'common.notTested',
  notMeasured: 'common.notMeasured',
} as const;

/** Every measure of a session, each with its change from `previous`. */
export function Scores({ session, previous }: { session: Session; previous?: Session }) {
  const { t } = useTranslation();
  const measures = measuresOf(session.taskType);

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

  const [lead, ...others] = measures.filter((measure) => measure.series.length === 1);
  return (
    <>
      {lead?.series.map((series) => (
        <Card key={lead.id} title={t(`measures.${lead.id}`)}>
          <Stat large {...statOf(lead, series)} />
        </Card>
      ))}
      {others.length > 0 && (
        <StatGrid>
          {others.flatMap((measure) =>
            measure.series.map((series) => (
              <StatTile key={measure.id} label={t(`measures.${measure.id}`)} {...statOf(measure, series)} />
            )),
          )}
        </StatGrid>
      )}
      {measures
        .filter((measure) => measure.series.length > 1)
        .map((measure) => (
          <Card key={measure.id} title={t(`measures.${measure.id}`)}>
            <StatGrid>
              {measure.series.map((series) => (
                <StatCell key={series.id} label={t(`series.${series.id}`)} {...statOf(measure, series)} />
              ))}
            </StatGrid>
          </Card>
        ))}
    </>
  );
}
