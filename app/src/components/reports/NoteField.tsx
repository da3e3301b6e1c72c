import { NOTE_LENGTH } from '@ms-monitoring/core/reports/report';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fieldErrorText } from '../../utils/wording';
import { TextField } from '../common/TextField';

interface NoteFieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
}

/** It counts, and does not cut off, so that the end of a dictated or pasted text is never lost unseen. */
export function NoteField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
}: NoteFieldProps<Values, Parsed>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const length = { used: field.value.length, most: NOTE_LENGTH };

  function errorText(key?: string) {
    if (key === 'tooLong') return t('reports.noteTooLong', length);
    return key === 'questionRequired' ? t('reports.questionRequired') : fieldErrorText(key);
  }

  return (
    <TextField
      ref={field.ref}
      label={label}
      value={field.value}
      onChangeText={field.onChange}
      multiline
      autoCorrect
      hint={t('reports.noteLength', length)}
      error={fieldState.error && errorText(fieldState.error.message)}
      style={styles.note}
    />
  );
}

const styles = StyleSheet.create({ note: { minHeight: 112, textAlignVertical: 'top' } });
