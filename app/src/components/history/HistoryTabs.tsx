import { TASK_TYPES, type TaskType } from '@ms-monitoring/core/tasks';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { Row } from '../common/Layout';
import { Pill } from '../common/Pills';

interface HistoryTabsProps {
  /** None is the overview. */
  taskType?: TaskType;
  onChange: (taskType?: TaskType) => void;
}

export function HistoryTabs({ taskType, onChange }: HistoryTabsProps) {
  const { t } = useTranslation();
  const strip = useRef<ScrollView>(null);
  const bringIntoView = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    strip.current?.scrollTo({ x: layout.x - layout.width, animated: false });
  return (
    <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <Row role="tablist" aria-label={t('history.tasks')} gap="small" style={styles.tabs}>
        {[undefined, ...TASK_TYPES].map((task) => (
          <View key={task ?? ''} onLayout={task === taskType ? bringIntoView : undefined}>
            <Pill
              role="tab"
              label={task ? t(`tasks.${task}`) : t('history.overview')}
              selected={task === taskType}
              onPress={() => onChange(task)}
            />
          </View>
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It runs to the screen's edges, so that a cut pill shows that there are more.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.page },
  tabs: { maxWidth: null, paddingHorizontal: SPACE.page },
});
