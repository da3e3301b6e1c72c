import { firstNameOf } from '@ms-monitoring/core/firstName';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { usePatient } from '../../contexts/PatientContext';
import { formatInstant } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';

const partOfDay = (hour: number) => (hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening');

export function Greeting({ now }: { now: Date }) {
  const { t } = useTranslation();
  const { account, scheduleFacts } = usePatient();
  return (
    <Column gap="hair" centred style={styles.greeting}>
      <AppText variant="heading" level={1} centred>
        {t(`home.greeting.${partOfDay(now.getHours())}`, { name: firstNameOf(account.user.displayName) })}
      </AppText>
      <AppText variant="caption" tone="muted" centred>
        {formatInstant(now, 'weekday', scheduleFacts.timeZone)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ greeting: { paddingTop: SPACE.small } });
