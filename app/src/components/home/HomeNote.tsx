import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { Column } from '../common/Layout';

/** The foot of a task's card. */
export function HomeNote({ children }: { children: ReactNode }) {
  return <Column style={styles.note}>{children}</Column>;
}

const styles = StyleSheet.create({ note: { padding: SPACE.gap, paddingTop: 0 } });
