import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import type { Fact } from './sessionFacts';

interface FactsCardProps {
  title: string;
  facts: readonly Fact[];
  /** Puts each value below its label, for labels that are sentences. */
  stacked?: boolean;
}

export function FactsCard({ title, facts, stacked }: FactsCardProps) {
  if (facts.length === 0) return null;
  return (
    <Card title={title}>
      {facts.map(([label, value]) => (
        <Row key={label} accessible wrap style={styles.fact}>
          <AppText tone="muted" style={stacked && styles.wholeLine}>
            {label}
          </AppText>
          <AppText>{value}</AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { justifyContent: 'space-between', rowGap: 0 },
  wholeLine: { width: '100%' },
});
