import { enrolmentCodeField } from '@ms-monitoring/core/api/fields';
import { codeInLink, startPath, WEB_PREFIX } from '@ms-monitoring/core/api/web';

const PAGE_COLOUR = '#0D0F1A';

const icon = (name: string, sidePx: number, purpose: 'any' | 'maskable') => ({
  src: `/icons/${name}.png`,
  sizes: `${sidePx}x${sidePx}`,
  type: 'image/png',
  purpose,
});

/**
 * The manifest for an app installed from this page. On an iPhone that app starts with empty storage, so the
 * facility's code can reach it only in its start address. Whoever holds the phone sees the name: it names no disease.
 */
export function manifestFor(pageUrl: string) {
  const code = enrolmentCodeField.safeParse(codeInLink(pageUrl)).data;
  return {
    id: '/',
    name: 'Home Checks',
    short_name: 'Home Checks',
    start_url: code ? startPath(code) : `/${WEB_PREFIX}/`,
    scope: '/',
    display: 'standalone',
    orientation: 'portrait',
    background_color: PAGE_COLOUR,
    theme_color: PAGE_COLOUR,
    icons: [icon('192', 192, 'any'), icon('512', 512, 'any'), icon('maskable', 512, 'maskable')],
  };
}
