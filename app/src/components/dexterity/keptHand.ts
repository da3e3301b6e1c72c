import { keptHandSchema } from '@ms-monitoring/core/dexterity/outcome';
import { defineSetting } from '../../data/settings';

export const KEPT_HAND = defineSetting('keptHand', keptHandSchema.nullable(), null);
