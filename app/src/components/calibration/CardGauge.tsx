import {
  calibrationProblem,
  CARD_SHORT_SIDE_MM,
  typicalPointsPerMm,
  type CalibrationProblem,
} from '@ms-monitoring/core/calibration';
import { clamp } from '@ms-monitoring/core/statistics';
import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles, useAppearance } from '../../contexts/AppearanceContext';
import { useCalibration } from '../../hooks/useCalibration';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { SwitcherCover } from '../common/SwitcherCover';
import { LineHandle } from './LineHandle';

const GAP_PT = { min: 80, max: 540, step: 2 };
const LINE_PT = 4;

/** The card's short side runs down the screen, because a small phone is narrower than it. */
export function CardGauge({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const { display, pointsPerMm: saved, save } = useCalibration();
  const [gapPt, setGapPt] = useState(Math.round((saved ?? typicalPointsPerMm(display)) * CARD_SHORT_SIDE_MM));
  const [roomPt, setRoomPt] = useState(Infinity);
  const [problem, setProblem] = useState<CalibrationProblem | 'outOfView' | 'saveFailed' | null>(null);

  const resize = (points: number) => {
    setGapPt(clamp(Math.round(points), GAP_PT.min, GAP_PT.max));
    setProblem(null);
  };
  const confirm = () => {
    const pointsPerMm = gapPt / CARD_SHORT_SIDE_MM;
    const found = calibrationProblem({ pointsPerMm, display }) ?? (gapPt + 2 * LINE_PT > roomPt ? 'outOfView' : null);
    setProblem(found);
    if (!found) save(pointsPerMm).then(onClose, () => setProblem('saveFailed'));
  };

  return (
    <Modal aria-label={t('calibration.title')} onRequestClose={onClose} statusBarTranslucent navigationBarTranslucent>
      <View style={[styles.page, { paddingTop: insets.top + SPACE.small, paddingBottom: insets.bottom }]}>
        <View style={styles.room} onLayout={({ nativeEvent }) => setRoomPt(nativeEvent.layout.height)}>
          <View style={styles.line} />
          <View testID="card-gap" style={[styles.gap, { height: gapPt }]}>
            <AppText centred>{t('calibration.topEdge')}</AppText>
            <AppText centred>{t('calibration.bottomEdge')}</AppText>
          </View>
          <View style={styles.line} />
          <LineHandle gapPt={gapPt} linePt={LINE_PT} onMove={resize} />
          {problem && (
            <View style={styles.problem}>
              <Notice tone="bad" message={t(`calibration.problem.${problem}`)} />
            </View>
          )}
        </View>
        <Column gap="small" style={styles.controls}>
          <Row gap="small">
            <IconButton
              icon="remove"
              repeats
              tone="accent"
              label={t('calibration.smaller')}
              style={styles.step}
              onPress={() => resize(gapPt - GAP_PT.step)}
            />
            <Slider
              aria-label={t('calibration.gap')}
              aria-valuemin={GAP_PT.min}
              aria-valuemax={GAP_PT.max}
              aria-valuenow={gapPt}
              minimumValue={GAP_PT.min}
              maximumValue={GAP_PT.max}
              value={gapPt}
              onValueChange={resize}
              minimumTrackTintColor={colors.accent}
              maximumTrackTintColor={colors.outline}
              thumbTintColor={colors.accent}
              style={styles.slider}
            />
            <IconButton
              icon="add"
              repeats
              tone="accent"
              label={t('calibration.larger')}
              style={styles.step}
              onPress={() => resize(gapPt + GAP_PT.step)}
            />
          </Row>
          <Row gap="small">
            <ActionButton kind="secondary" label={t('common.cancel')} style={styles.half} onPress={onClose} />
            <ActionButton label={t('common.save')} style={styles.half} onPress={confirm} />
          </Row>
        </Column>
      </View>
      <SwitcherCover />
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  room: { flex: 1, userSelect: 'none', overflow: 'hidden' },
  line: { height: LINE_PT, backgroundColor: colors.accent },
  gap: {
    justifyContent: 'space-between',
    alignItems: 'center',
    overflow: 'hidden',
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.small,
    backgroundColor: colors.raised,
  },
  problem: { position: 'absolute', left: SPACE.page, right: SPACE.page, bottom: 0 },
  controls: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.small,
  },
  step: { width: 60, height: 56, borderRadius: RADIUS.button, borderWidth: 1.5, borderColor: colors.accent },
  slider: { flex: 1, height: 56 },
  half: { flexGrow: 1, flexShrink: 1 },
}));
