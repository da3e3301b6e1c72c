import type { ReactNode } from 'react';
import { themedStyles } from '../../contexts/AppearanceContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import type { Telling } from './wording';

export type Note = Pick<Telling, 'icon' | 'title' | 'facts' | 'isConcern' | 'advice' | 'caveat'>;

const distinct = (texts: (string | undefined)[]) => [...new Set(texts)].filter((text) => text !== undefined);

export function NoteTitle({ note: { icon, title, isConcern }, level }: { note: Note; level?: 2 }) {
  return (
    <Row gap="small" style={useStyles().title}>
      <Icon name={icon} tone={isConcern ? 'accent' : 'muted'} />
      <AppText variant={isConcern || level ? 'strong' : 'body'} level={level}>
        {title}
      </AppText>
    </Row>
  );
}

interface FindingNoteProps {
  notes: readonly Note[];
  /** Advice is addressed to the patient. */
  withAdvice: boolean;
  /** Buttons that act on it. */
  children?: ReactNode;
}

/** Findings in words. A concern stands out by its edge; nothing is red, since the app cannot know why a score moved. */
export function FindingNote({ notes, withAdvice, children }: FindingNoteProps) {
  const styles = useStyles();
  if (notes.length === 0) return null;
  const [advice] = distinct(notes.map((note) => note.advice));
  return (
    <Card testID="finding" style={notes.some(({ isConcern }) => isConcern) && styles.concern}>
      {notes.map((note) => (
        <Column key={note.title + note.facts.join()} gap="tight">
          <NoteTitle note={note} level={2} />
          {note.facts.length > 0 && <AppText tone="muted">{note.facts.join(' ')}</AppText>}
        </Column>
      ))}
      {withAdvice && advice && <AppText>{advice}</AppText>}
      {distinct(notes.map(({ caveat }) => caveat)).map((caveat) => (
        <AppText key={caveat} variant="caption" tone="muted">
          {caveat}
        </AppText>
      ))}
      {children}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  title: { alignItems: 'flex-start' },
  concern: { borderColor: colors.accent },
}));
