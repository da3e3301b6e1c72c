import { useId, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { RADIUS, SPACE } from '../../constants/metrics';
import { TYPE } from '../../constants/type';
import { themedStyles, useAppearance } from '../../contexts/AppearanceContext';
import { reportActivity } from '../../services/device/activity';
import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { ProblemText } from './ProblemText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a search field, which its placeholder explains. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  /** A button at the end of the input. */
  beside?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, labelHidden, hint, error, beside, onBlur, style, ...rest }: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useAppearance();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const description =
    Platform.OS === 'web'
      ? { 'aria-invalid': Boolean(error), 'aria-describedby': noteId }
      : { accessibilityHint: error ?? hint };
  return (
    <Column gap="tight">
      {!labelHidden && <AppText variant="strong">{label}</AppText>}
      <Row gap="tight">
        <TextInput
          aria-label={label}
          autoCorrect={false}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          onChange={reportActivity}
          {...description}
          {...rest}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, focused && styles.focused, Boolean(error) && styles.wrong, style]}
        />
        {beside}
      </Row>
      <Column id={noteId}>
        {error && <ProblemText>{error}</ProblemText>}
        {!error && hint && (
          <AppText variant="caption" tone="muted">
            {hint}
          </AppText>
        )}
      </Column>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    minHeight: 52,
    padding: SPACE.gap,
    borderRadius: RADIUS.input,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.input,
    color: colors.text,
  },
  focused: { borderColor: colors.accent },
  wrong: { borderColor: colors.bad },
}));
