import { CONTEXT_TAGS, type ContextTag } from '@ms-monitoring/core/session/flags';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconLine } from '../common/IconLine';
import { PickMany } from '../common/Pills';

export interface Condition {
  icon: IconName;
  text: string;
}

interface ReadyStepProps {
  conditions: Condition[];
  context: ContextTag[];
  onContext: (context: ContextTag[]) => void;
  /** Links, which stand last. */
  children: ReactNode;
}

export function ReadyStep({ conditions, context, onContext, children }: ReadyStepProps) {
  const { t } = useTranslation();
  return (
    <>
      <Card title={t('task.conditions')}>
        {conditions.map((condition) => (
          <IconLine key={condition.text} {...condition} />
        ))}
      </Card>
      <Card title={t('task.contextTitle')}>
        <AppText tone="muted">{t('task.contextHint')}</AppText>
        <PickMany
          label={t('task.contextTitle')}
          options={CONTEXT_TAGS}
          labelOf={(tag) => t(`contextTags.${tag}`)}
          values={context}
          onChange={onContext}
        />
      </Card>
      {children}
    </>
  );
}
