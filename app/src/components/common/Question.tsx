import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Column } from './Layout';
import { ProblemText } from './ProblemText';

/** Choices laid out like a text field: the label above, and the error below. */
export function Question({ label, error, children }: { label: string; error?: string; children: ReactNode }) {
  return (
    <Column gap="small">
      <AppText variant="strong">{label}</AppText>
      {children}
      {error && <ProblemText>{error}</ProblemText>}
    </Column>
  );
}
