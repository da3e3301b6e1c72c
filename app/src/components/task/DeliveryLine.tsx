import { useTranslation } from 'react-i18next';
import type { LocalSession } from '../../data/localSession';
import { IconLine } from '../common/IconLine';

export const DELIVERY_ICONS = {
  synced: 'cloud-done-outline',
  pending: 'cloud-upload-outline',
  notShared: 'phone-portrait-outline',
  refused: 'warning-outline',
} as const;

export function DeliveryLine({ sharing }: Pick<LocalSession, 'sharing'>) {
  const { t } = useTranslation();
  return (
    <IconLine
      icon={DELIVERY_ICONS[sharing]}
      tone={sharing === 'refused' ? 'bad' : 'muted'}
      text={t(`result.delivery.${sharing}`)}
    />
  );
}
