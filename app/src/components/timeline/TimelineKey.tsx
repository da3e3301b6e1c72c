import type { TimelineEntry } from '@ms-monitoring/core/reports/timeline';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { KindIcon } from './KindIcon';
import { kindLabel } from './wording';

/** Names each icon that the strip shows. */
export function TimelineKey({ entries }: { entries: readonly TimelineEntry[] }) {
  const oneOfEach = new Map(entries.map((entry) => [entry.kind, entry]));
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {[...oneOfEach].map(([kind, entry]) => (
        <Row key={kind} gap="tight">
          <KindIcon kind={kind} size={16} />
          <AppText variant="caption" tone="muted">
            {kindLabel(entry)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}
