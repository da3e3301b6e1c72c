import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LanguagePicker } from '../../components/account/LanguagePicker';
import { AppText } from '../../components/common/AppText';
import { Overline } from '../../components/common/Card';
import { Column } from '../../components/common/Layout';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { PickOne } from '../../components/common/Pills';
import { InstallRow } from '../../components/install/InstallRow';
import { JoinSheetRow } from '../../components/joinSheet/JoinSheetRow';
import { DailyMailChoice } from '../../components/profile/DailyMailChoice';
import { ScoresSetting } from '../../components/profile/ScoresSetting';
import { SignOutRow } from '../../components/profile/SignOutRow';
import { PROFILE_MENU } from '../../config/profileMenu';
import { RADIUS, SPACE } from '../../constants/metrics';
import { THEME_CHOICES, themedStyles, useAppearance } from '../../contexts/AppearanceContext';
import { useAuth } from '../../contexts/AuthContext';
import { notify } from '../../components/common/notify';
import { errorText } from '../../utils/wording';

export function ProfileScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { choice, choose } = useAppearance();
  const { account } = useAuth();
  if (!account?.user.role) return null;
  const { displayName, authSubject, role } = account.user;

  return (
    <Page>
      <Column gap="tight" centred style={styles.header}>
        <View aria-hidden style={styles.avatar}>
          <AppText variant="number" tone="onGold">
            {[...displayName][0]?.toLocaleUpperCase()}
          </AppText>
        </View>
        <AppText variant="heading" level={1} centred>
          {displayName}
        </AppText>
        {account.facility && (
          <AppText tone="muted" centred>
            {t('profile.roleAt', { role: t(`roles.${role}`), facility: account.facility.name })}
          </AppText>
        )}
        <AppText tone="muted" centred>
          {authSubject}
        </AppText>
      </Column>
      {PROFILE_MENU.map(({ group, entries }) => (
        <Column key={group} gap="small" style={styles.group}>
          <Overline>{t(`profile.groups.${group}`)}</Overline>
          {entries
            .filter(({ patientsOnly }) => role === 'patient' || !patientsOnly)
            .map(({ screen, icon }) => (
              <MenuRow
                key={screen}
                icon={icon}
                label={t(`profile.rows.${screen}`)}
                onPress={() => navigation.navigate(screen)}
              />
            ))}
          {role === 'patient' && group === 'you' && <InstallRow />}
          {role === 'clinician' && group === 'you' && <JoinSheetRow />}
          {role === 'patient' && group === 'you' && <ScoresSetting />}
          {role === 'clinician' && group === 'you' && <DailyMailChoice />}
        </Column>
      ))}
      <Column gap="small" style={styles.group}>
        <Overline>{t('language.title')}</Overline>
        <LanguagePicker />
      </Column>
      <Column gap="small" style={styles.group}>
        <Overline>{t('profile.theme')}</Overline>
        <PickOne
          label={t('profile.theme')}
          options={THEME_CHOICES}
          labelOf={(option) => t(`profile.themes.${option}`)}
          value={choice}
          onChange={(option) => choose(option).catch((error: unknown) => notify(errorText(error), 'error'))}
        />
      </Column>
      <SignOutRow />
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { paddingVertical: SPACE.page },
  group: { paddingBottom: SPACE.small },
  avatar: {
    width: 80,
    height: 80,
    marginBottom: SPACE.small,
    borderRadius: RADIUS.round,
    backgroundColor: colors.gold,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
