import { LANGUAGES, type Language } from '@ms-monitoring/core/locales/languages';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Column } from '../../components/common/Layout';
import { SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';

/** A browser's first visit lost its connection before the language arrived. */
export function NoTextsScreen({ language, onTryAgain }: { language: Language; onTryAgain: () => void }) {
  const { message, tryAgain } = LANGUAGES[language].notLoaded;
  return (
    <Column role="main" gap="page" centred style={useStyles().page}>
      <AppText role="alert" centred>
        {message}
      </AppText>
      <ActionButton label={tryAgain} onPress={onTryAgain} />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, justifyContent: 'center', padding: SPACE.page, backgroundColor: colors.page },
}));
