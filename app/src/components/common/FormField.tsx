import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { fieldErrorText } from '../../services/wording';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A text field in a react-hook-form form. `error` is for the server's refusal of it. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  error,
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
      error={fieldState.error ? fieldErrorText(fieldState.error.message) : error}
    />
  );
}
