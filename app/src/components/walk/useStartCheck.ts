import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { keepScreenAwake } from '../../services/device/screenAwake';
import { loadCues, unlockCues } from '../../services/device/walkCues';
import type { StartCheck } from '../task/BeforeStart';

const NEEDS = ['sound', 'screen'] as const;

/** Gets what a pocketed phone needs. What it cannot get is said once, and the next Start goes ahead. */
export function useStartCheck(askForMotion: () => Promise<boolean>): StartCheck {
  const { t } = useTranslation();
  const [told, setTold] = useState<(typeof NEEDS)[number][]>([]);
  const [busy, setBusy] = useState(false);
  useEffect(loadCues, []);

  async function run() {
    setBusy(true);
    // All three begin before any is awaited, since a browser grants them only during the tap.
    const [sound, screen, motion] = await Promise.all([unlockCues(), keepScreenAwake(), askForMotion()]).finally(() =>
      setBusy(false),
    );
    const missing = NEEDS.filter((need) => !{ sound, screen }[need]);
    setTold(missing);
    return motion && missing.every((need) => told.includes(need));
  }

  return { run, busy, warnings: told.map((need) => t(`walk.missing.${need}`)) };
}
