import { NOTICE_LENGTHS, type NoticeForm, type NoticePart } from '@ms-monitoring/core/api/privacyNotice';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fieldErrorText } from '../../utils/wording';
import { TextField } from '../common/TextField';

export function NoticeField({ control, part }: { control: Control<NoticeForm>; part: NoticePart }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: part });

  function errorText(key?: string) {
    const length = { used: field.value.length, most: NOTICE_LENGTHS[part] };
    return key === 'tooLong' || key === 'required' ? t(`privacyNotice.edit.${key}`, length) : fieldErrorText(key);
  }

  return (
    <TextField
      ref={field.ref}
      label={t(`privacyNotice.edit.labels.${part}`)}
      hint={t(`privacyNotice.edit.hints.${part}`)}
      value={field.value}
      onChangeText={field.onChange}
      multiline
      error={fieldState.error && errorText(fieldState.error.message)}
      style={{ minHeight: part === 'text' ? 280 : 96, textAlignVertical: 'top' }}
    />
  );
}
