import { StyleSheet, View } from 'react-native';
import { FONT } from '../../constants/type';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import type { MarkLineFacts } from './markLines';

/** What goes on is bold, under a filled icon. What is over, or good, is neither. */
const LOOKS = {
  report: { icon: 'chatbubble-ellipses', tone: 'bad', urgent: true },
  ongoing: { icon: 'warning', tone: 'bad', urgent: true },
  over: { icon: 'checkmark-circle-outline', tone: 'muted', urgent: false },
  good: { icon: 'sparkles-outline', tone: 'good', urgent: false },
  unmarked: { icon: 'alert-circle-outline', tone: 'text', urgent: false },
  updating: { icon: 'sync', tone: 'muted', urgent: false },
} as const;

interface MarkLineProps {
  line: Omit<MarkLineFacts, 'key'>;
  /** Sentences under the line. */
  facts?: string[];
  numberOfLines?: number;
}

export function MarkLine({ line, facts = [], numberOfLines }: MarkLineProps) {
  const { icon, tone, urgent } = LOOKS[line.look];
  return (
    <Row gap="small" style={styles.line}>
      <Icon name={icon} tone={tone} size={18} />
      <View style={styles.words}>
        <AppText
          variant="caption"
          tone={urgent ? 'text' : tone}
          numberOfLines={numberOfLines}
          style={urgent && styles.urgent}
        >
          {line.text}
        </AppText>
        {facts.length > 0 && (
          <AppText variant="caption" tone="muted">
            {facts.join(' ')}
          </AppText>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, alignItems: 'flex-start' },
  words: { flexShrink: 1 },
  urgent: { fontFamily: FONT.bold },
});
