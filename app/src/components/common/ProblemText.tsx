import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

/** An error, placed beside what caused it and read out when it appears. */
export function ProblemText({ children }: { children: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children]);
  return (
    <Row role="alert" gap="small">
      <Icon name="alert-circle" tone="bad" size={20} />
      <AppText tone="bad">{children}</AppText>
    </Row>
  );
}
