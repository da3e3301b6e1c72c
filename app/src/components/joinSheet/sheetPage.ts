import type { EnrolmentCode } from '@ms-monitoring/core/api/facility';
import i18next from 'i18next';
import { encode } from 'uqr';
import { t } from '../../locales/i18n';
import { formatInstant } from '../../utils/format';
import { markup } from '../summary/markup';

export interface SheetSource {
  facility: { name: string; timezone: string };
  code: EnrolmentCode;
}

export function sheetOf({ facility, code: { code, link, expiresAt } }: SheetSource) {
  // Scanners need a clear border of four modules.
  const { data, size } = encode(link, { ecc: 'M', border: 4 });
  const path = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  return {
    name: facility.name,
    code,
    link,
    qr: { viewBox: `0 0 ${size} ${size}`, path, label: t('joinSheet.picture', { link }) },
    steps: (['scan', 'install', 'signIn'] as const).map((step) => t(`joinSheet.steps.${step}`)),
    expiry: t('joinSheet.expires', { date: formatInstant(expiresAt, 'dateTime', facility.timezone) }),
  };
}

const STYLE = markup`
  @page { margin: 16mm }
  body { margin: 0; font: 16pt/1.35 system-ui, sans-serif; color: #000; text-align: center; overflow-wrap: anywhere }
  h1 { margin: 0; font-size: 26pt; line-height: 1.15; color: #1e2761 }
  h2 { margin: 4mm 0 0; font-size: 20pt }
  p { margin: 2mm 0 }
  svg { width: 80mm; height: 80mm }
  ol { width: fit-content; margin: 0 auto 6mm; text-align: left }
  .code { margin-top: 0; font: bold 34pt ui-monospace, monospace; letter-spacing: 0.12em }`;

export function sheetPage({ name, code, link, qr, steps, expiry }: ReturnType<typeof sheetOf>): string {
  return markup`<!doctype html>
<html lang="${i18next.language}">
<head><meta charset="utf-8"><title>${t('common.appName')}</title><style>${STYLE}</style></head>
<body>
  <h1>${name}</h1>
  <h2>${t('joinSheet.invitation')}</h2>
  <p>${t('joinSheet.purpose')}</p>
  <svg role="img" aria-label="${qr.label}" viewBox="${qr.viewBox}" shape-rendering="crispEdges"><path d="${qr.path}"/></svg>
  <ol>${steps.map((step) => markup`<li>${step}</li>`)}</ol>
  <p>${t('enrolment.code')}</p>
  <p class="code">${code}</p>
  <p>${t('joinSheet.typeInstead')}<br><b>${link}</b></p>
  <p>${expiry}</p>
</body>
</html>`.source;
}
