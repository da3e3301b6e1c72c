import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { noteOwnDialog } from '../../services/device/inView';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { SwitcherCover } from './SwitcherCover';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Makes declining the main button. */
  defaultsToNo?: boolean;
  /** A third way out, which also declines. */
  instead?: { label: string; onPress: () => void };
}

interface ConfirmDialogProps {
  question: Question;
  onAnswer: (confirmed: boolean) => void;
  /** Stands between the message and the buttons. */
  children?: ReactNode;
  /** It comes up by itself, perhaps over a sheet, beside which iOS would show no second modal. */
  unasked?: boolean;
}

export function ConfirmDialog({ question, onAnswer, children, unasked }: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    destructive,
    defaultsToNo,
    instead,
  } = question;
  const confirmKind = destructive ? 'destructive' : defaultsToNo ? 'secondary' : 'main';
  useLayoutEffect(noteOwnDialog, []);
  const Frame = unasked && Platform.OS === 'ios' ? FullWindowOverlay : Modal;
  return (
    <Frame transparent aria-label={title} onRequestClose={() => onAnswer(false)}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <View style={styles.dialog}>
          <AppText variant="heading" level={2}>
            {title}
          </AppText>
          <AppText>{message}</AppText>
          {children}
          <ActionButton
            kind={defaultsToNo ? 'main' : 'secondary'}
            label={cancelLabel}
            onPress={() => onAnswer(false)}
          />
          <ActionButton kind={confirmKind} label={confirmLabel} onPress={() => onAnswer(true)} />
          {instead && (
            <ActionButton
              kind="quiet"
              label={instead.label}
              onPress={() => {
                onAnswer(false);
                instead.onPress();
              }}
            />
          )}
        </View>
      </ScrollView>
      <SwitcherCover />
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.page },
  dialog: {
    width: '100%',
    maxWidth: 440,
    gap: SPACE.gap,
    padding: SPACE.large,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
}));
