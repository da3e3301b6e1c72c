import { SYMBOL_IDS } from '@ms-monitoring/core/cognition/symbols';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Keypad } from './Keypad';
import { KeyStrip } from './KeyStrip';
import { Prompt } from './Prompt';

/** The middle of both the key and the keypad. */
const EXAMPLE = 5;
const PROMPT_SIZE = 88;

export function KeyPicture() {
  const { t } = useTranslation();
  return (
    <Column accessible role="img" aria-label={t('cognition.keyPicture')} gap="tight" style={styles.picture}>
      <KeyStrip symbols={SYMBOL_IDS} marked={EXAMPLE} />
      <Column centred gap="tight">
        <Icon name="arrow-up" size={28} />
        <Prompt digit={EXAMPLE} symbols={SYMBOL_IDS} size={PROMPT_SIZE} />
      </Column>
    </Column>
  );
}

export function TapPicture({ withDigit }: { withDigit?: boolean }) {
  const { t } = useTranslation();
  const label = withDigit ? t('cognition.baselinePicture') : t('cognition.tapPicture');
  return (
    <Row accessible role="img" aria-label={label} gap="small" style={styles.picture}>
      <Prompt digit={EXAMPLE} symbols={withDigit ? undefined : SYMBOL_IDS} size={PROMPT_SIZE} />
      <Icon name="arrow-forward" size={28} />
      <Keypad pressed={EXAMPLE} />
    </Row>
  );
}

const styles = StyleSheet.create({ picture: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE.small } });
