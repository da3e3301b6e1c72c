import { useEffect, useState } from 'react';
import { useDeadline } from '../../hooks/useDeadline';
import { feelDone } from '../../services/device/haptics';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';

const PAUSE_MS = 1500;

/** Holds the board for a moment, so that late events still arrive and a last tap cannot hit the next page's buttons. */
export function RoundEnd({ title, note, onOver }: { title: string; note?: string; onOver: () => void }) {
  const [overAtMs] = useState(() => performance.now() + PAUSE_MS);
  useDeadline(overAtMs, onOver);
  useEffect(feelDone, []);
  return (
    <Column role="alert" gap="tight" grow centred>
      <AppText variant="title" tone="accent" centred>
        {title}
      </AppText>
      {note && <AppText centred>{note}</AppText>}
    </Column>
  );
}
