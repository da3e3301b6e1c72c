import type { Measure } from '@ms-monitoring/core/measures';
import type { TaskCourse } from '@ms-monitoring/core/trends/course';
import { isConcern, type Finding, type FindingKind } from '@ms-monitoring/core/trends/findings';
import { sizesOf } from '@ms-monitoring/core/trends/verdict';
import type { findings } from '@ms-monitoring/core/locales/en/app/findings';
import { t } from '../../locales/i18n';
import type { IconName } from '../common/Icon';
import { findingWords } from './findingWords';
import { seriesName, subjectName } from './names';
import type { Words } from './phrases';

interface Manner {
  icon: IconName;
  /** A loss, or what may be one. Beside it, nothing calm is said of the same task. */
  concern?: keyof typeof findings.covered;
  advice?: keyof typeof findings.advice;
}

const MANNERS: Record<FindingKind, Manner> = {
  needsHelp: { icon: 'heart-outline', concern: 'talk' },
  unable: { icon: 'remove-circle-outline', concern: 'tell', advice: 'tell' },
  drop: { icon: 'alert-circle-outline', concern: 'retest', advice: 'retest' },
  changedWorse: { icon: 'alert-circle', concern: 'talk', advice: 'talk' },
  belowBaseline: { icon: 'alert-circle-outline', concern: 'talk', advice: 'talk' },
  skipped: { icon: 'remove-circle-outline', concern: 'tell', advice: 'tell' },
  suspect: { icon: 'repeat-outline', concern: 'retest', advice: 'retest' },
  afterBreak: { icon: 'repeat-outline', concern: 'retest', advice: 'afterBreak' },
  returning: { icon: 'hourglass-outline', concern: 'talk', advice: 'returning' },
  recovered: { icon: 'return-up-forward-outline' },
  worse: { icon: 'swap-vertical-outline', advice: 'worse' },
  newSetup: { icon: 'options-outline' },
  building: { icon: 'hourglass-outline', advice: 'building' },
  learning: { icon: 'school-outline', advice: 'learning' },
  changedBetter: { icon: 'sparkles-outline' },
  better: { icon: 'swap-vertical-outline' },
  usual: { icon: 'checkmark-circle-outline', advice: 'usual' },
};

/** A finding in words. */
export interface Telling extends Words {
  kind: FindingKind;
  finding: Finding;
  icon: IconName;
  isConcern: boolean;
  /** Set where a change is told by a size that nobody has validated. */
  caveat?: string;
  /** For the patient only. It holds no figure. */
  advice?: string;
  /** A concern's title for someone whose scores are covered. */
  coveredTitle?: string;
}

export function tell(finding: Finding, timeZone: string): Telling {
  const { kind } = finding;
  const { icon, concern, advice } = MANNERS[kind];
  const subject = seriesName(finding.measure.taskType, kind === 'skipped' ? finding.seriesId : 'all');
  const isSized = ['drop', 'changedWorse', 'belowBaseline', 'changedBetter'].includes(kind);
  return {
    ...findingWords(finding, timeZone),
    kind,
    finding,
    icon,
    isConcern: concern !== undefined,
    caveat: isSized && finding.unvalidated ? t('findings.facts.unvalidated') : undefined,
    // A symptom that is steady may still be hard to live with.
    advice:
      advice && !(kind === 'usual' && finding.measure.unit === 'points') ? t(`findings.advice.${advice}`) : undefined,
    coveredTitle: concern && t(`findings.covered.${concern}`, { subject }),
  };
}

/** Too little to be a concern, in meaningful sizes, but too much to call usual. */
const SLIP_SIZES = 0.6;

export const hasSlipped = ({ kind, measure, sinceBaseline: shift }: Finding): boolean =>
  (kind === 'usual' || kind === 'worse') &&
  shift?.direction === 'worse' &&
  !shift.acrossSetup &&
  sizesOf(measure, shift) >= SLIP_SIZES;

const slipTelling = (finding: Finding, timeZone: string): Telling => ({
  ...tell({ ...finding, kind: 'worse' }, timeZone),
  title: t(`findings.slipped.${finding.measure.better}`, { subject: subjectName(finding.measure, finding.seriesId) }),
  facts: findingWords({ ...finding, kind: 'belowBaseline' }, timeZone).facts,
});

/**
 * What there is to say of a task, or of one of its measures, most pressing first: the worst concern of each hand, eye
 * or subscale. Only a task without any concern gets calm words.
 */
export function tellTask({ findings: all }: TaskCourse, timeZone: string, measure?: Measure): Telling[] {
  const own = all.filter((finding) => !measure || finding.measure.id === measure.id);
  if (all.some(isConcern)) {
    const isSame = (a: Finding, b: Finding) => a.seriesId === b.seriesId || (b.kind === 'unable' && !b.shift);
    return own
      .filter(isConcern)
      .filter((finding, index, concerns) => !concerns.slice(0, index).some((earlier) => isSame(earlier, finding)))
      .map((finding) => tell(finding, timeZone));
  }
  const slipped = own.find(hasSlipped);
  if (slipped) return [slipTelling(slipped, timeZone)];
  const [first] = own;
  if (!first) return [];
  const telling = tell(first, timeZone);
  if (own.length === 1 || first.kind === 'recovered' || first.kind === 'changedBetter') return [telling];
  // Words about all the series quote the figures of none, and words about one name it.
  if (own.every(({ kind }) => kind === first.kind)) return [{ ...telling, facts: telling.facts.slice(1) }];
  const label = subjectName(first.measure, first.seriesId);
  return [{ ...telling, title: t('common.labelled', { label, value: telling.title }) }];
}
