import type { Side } from '@ms-monitoring/core/task/sides';
import { t } from '../../locales/i18n';
import type { Fact } from '../history/sessionFacts';
import type { BodyPart } from './useUntestable';

export const untestableFacts = (part: BodyPart, sides: Side[] = []): Fact[] =>
  sides.map((side) => [t('sides.title'), t(`sides.${part}.${side}`)]);
