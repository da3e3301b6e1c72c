import { zodResolver } from '@hookform/resolvers/zod';
import { heightField } from '@ms-monitoring/core/height';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormField } from '../components/common/FormField';
import { HEIGHT } from '../config/profileSettings';
import { useSetting } from './useSetting';
import { formatNumber } from '../utils/format';

const heightForm = z.object({ height: heightField });

/** The height question of the walking intro and the profile. `save` resolves to false if the entry needs mending. */
export function useHeightForm() {
  const { t } = useTranslation();
  const [stored, store] = useSetting(HEIGHT);
  const asText = (cm?: number | null) =>
    cm ? t('profile.heightValue', { cm: formatNumber(cm, Number.isInteger(cm) ? 0 : 1) }) : '';
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(heightForm),
    defaultValues: { height: asText(stored?.cm) },
  });

  async function save() {
    let valid = false;
    await handleSubmit(async ({ height }) => {
      await store({ cm: height });
      reset({ height: asText(height) });
      valid = true;
    })();
    return valid;
  }

  const field = (
    <FormField
      control={control}
      name="height"
      label={t('profile.height')}
      hint={t('profile.heightHint')}
      autoCapitalize="none"
    />
  );
  return { field, save, unsaved: formState.isDirty, asked: stored !== null, heightCm: stored?.cm ?? null };
}
