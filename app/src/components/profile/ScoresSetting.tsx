import { useTranslation } from 'react-i18next';
import { SCORES_COVERED } from '../../config/profileSettings';
import { useSetting } from '../../hooks/useSetting';
import { errorText } from '../../utils/wording';
import { Card } from '../common/Card';
import { notify } from '../common/notify';
import { ToggleRow } from '../common/ToggleRow';

export function ScoresSetting() {
  const { t } = useTranslation();
  const [covered, save] = useSetting(SCORES_COVERED);
  return (
    <Card>
      <ToggleRow
        label={t('cover.setting')}
        hint={t('cover.hint')}
        value={covered}
        onChange={(value) => save(value).catch((error: unknown) => notify(errorText(error), 'error'))}
      />
    </Card>
  );
}
