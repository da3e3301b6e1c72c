import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';

const MORE_AT_A_TIME = 20;

interface ShortListProps<Item> {
  items: readonly Item[];
  /** How many show before "Show more". */
  atFirst: number;
  children: (item: Item) => ReactNode;
}

export function ShortList<Item>({ items, atFirst, children }: ShortListProps<Item>) {
  const { t } = useTranslation();
  const [added, setAdded] = useState(0);
  return (
    <>
      {items.slice(0, atFirst + added).map(children)}
      {items.length > atFirst + added && (
        <ActionButton kind="quiet" label={t('common.showMore')} onPress={() => setAdded(added + MORE_AT_A_TIME)} />
      )}
    </>
  );
}
