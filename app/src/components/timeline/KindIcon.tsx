import type { TimelineKind } from '@ms-monitoring/core/reports/timeline';
import type { Tone } from '../../constants/palette';
import { Icon, type IconName } from '../common/Icon';

const LOOKS: Record<TimelineKind, [IconName, Tone]> = {
  report: ['chatbubble-ellipses', 'bad'],
  treatmentStarted: ['medkit', 'accent'],
  treatmentStopped: ['stop-circle', 'accent'],
  steroidCourse: ['flask', 'accent'],
  visit: ['people', 'text'],
  edss: ['speedometer', 'text'],
  relapse: ['flash', 'bad'],
  pseudoRelapse: ['flash-off', 'text'],
  progression: ['trending-down', 'bad'],
  heat: ['sunny-outline', 'muted'],
  infection: ['thermometer-outline', 'muted'],
  poorSleep: ['moon-outline', 'muted'],
  steroids: ['eyedrop-outline', 'muted'],
  newMedication: ['add-circle-outline', 'muted'],
  helped: ['person-add-outline', 'muted'],
};

export function KindIcon({ kind, size }: { kind: TimelineKind; size?: number }) {
  const [name, tone] = LOOKS[kind];
  return <Icon name={name} tone={tone} size={size} />;
}
