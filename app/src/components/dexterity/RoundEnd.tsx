import { useEffect, useState } from 'react';
import { useDeadline } from '../../hooks/useDeadline';
import { feelDone } from '../../services/haptics';
import { EmptyState } from '../common/States';

const PAUSE_MS = 1500;

/** A pause with nothing to press, since the fingers are still pinching when a round ends. */
export function RoundEnd({ title, onDone }: { title: string; onDone: () => void }) {
  const [untilMs] = useState(() => performance.now() + PAUSE_MS);
  useDeadline(untilMs, onDone);
  useEffect(feelDone, []);
  return <EmptyState icon="checkmark" title={title} />;
}
