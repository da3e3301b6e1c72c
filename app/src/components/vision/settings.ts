import { keptChartSchema } from '@ms-monitoring/core/vision/earlier';
import { ANSWER_MODES } from '@ms-monitoring/core/vision/schema';
import { z } from 'zod';
import { defineSetting } from '../../data/settings';

export const KEPT_CHARTS = defineSetting('visionKeptCharts', z.array(keptChartSchema), []);
export const ANSWER_MODE = defineSetting('visionAnswerMode', z.enum(ANSWER_MODES), 'keypad');
