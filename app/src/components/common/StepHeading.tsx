import { AppText } from './AppText';
import { Column } from './Layout';

interface StepHeadingProps {
  title: string;
  subtitle?: string;
  /** 1 on a page with no header. */
  level?: 1 | 2;
  centred?: boolean;
}

export function StepHeading({ title, subtitle, level = 2, centred }: StepHeadingProps) {
  return (
    <Column gap="small">
      <AppText variant="title" tone="accent" level={level} centred={centred}>
        {title}
      </AppText>
      {subtitle && (
        <AppText tone="muted" centred={centred}>
          {subtitle}
        </AppText>
      )}
    </Column>
  );
}
