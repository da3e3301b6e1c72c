import { LANGUAGE_CODES, LANGUAGES } from '@ms-monitoring/core/locales/languages';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../contexts/LanguageContext';
import { AppReplaced } from '../../utils/script';
import { errorText } from '../../utils/wording';
import { Row } from '../common/Layout';
import { notify } from '../common/notify';
import { Pill } from '../common/Pills';

/** Each language goes by its own name, so that it can be found from any other. */
export function LanguagePicker({ centred }: { centred?: boolean }) {
  const { t } = useTranslation();
  const { language, choose } = useLanguage();
  const sayWhyNot = (error: unknown) =>
    notify(error instanceof AppReplaced ? errorText(error) : t('language.notChanged'), 'error');
  return (
    <Row
      role="radiogroup"
      aria-label={t('language.title')}
      gap="small"
      wrap
      style={centred && { justifyContent: 'center' }}
    >
      {LANGUAGE_CODES.map((code) => (
        <Pill
          key={code}
          label={LANGUAGES[code].name}
          language={code}
          selected={code === language}
          onPress={() => choose(code).catch(sayWhyNot)}
        />
      ))}
    </Row>
  );
}
