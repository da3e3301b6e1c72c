import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Enrolment } from '../../components/account/Enrolment';
import { SignedOutNotices } from '../../components/account/SignedOutNotices';
import { SignOutButton } from '../../components/account/SignOutButton';
import { Column } from '../../components/common/Layout';
import { Page } from '../../components/common/Page';
import { StepHeading } from '../../components/common/StepHeading';
import { SPACE } from '../../constants/metrics';
import { useAuth } from '../../contexts/AuthContext';

export function EnrolmentScreen(props: ComponentProps<typeof Enrolment>) {
  const { t } = useTranslation();
  const email = useAuth().account?.user.authSubject ?? '';
  return (
    <Page maxWidth={460}>
      <Column gap="page" style={styles.top}>
        <SignedOutNotices />
        <StepHeading level={1} title={t('enrolment.title')} subtitle={t('enrolment.signedInAs', { email })} />
        <Enrolment {...props} />
        <SignOutButton kind="quiet" />
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({ top: { paddingTop: SPACE.large } });
