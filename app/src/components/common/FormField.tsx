import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { errorText, fieldErrorText } from '../../utils/wording';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Parsed> extends Omit<TextFieldProps, 'error'> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** What was thrown when the form was sent. */
  failure?: unknown;
}

/** A text field in a react-hook-form form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  failure,
  ...rest
}: FormFieldProps<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error ? fieldErrorText(fieldState.error.message) : failure ? errorText(failure) : undefined}
    />
  );
}
