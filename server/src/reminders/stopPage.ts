import { WEB_PREFIX } from '@ms-monitoring/core/api/web';
import type { Language } from '@ms-monitoring/core/locales/languages';
import { wordsIn } from '../words';

const STYLE = `
  :root { --page: #0D0F1A; --text: #FFFFFF; --accent: #E8C468 }
  @media (prefers-color-scheme: light) { :root { --page: #F5F5F7; --text: #1E2761; --accent: #7A5C12 } }
  body { margin: 0; background: var(--page); color: var(--text); font: 1.125rem/1.45 system-ui, sans-serif }
  main { max-width: 30rem; margin: 0 auto; padding: 12vh 16px 16px; text-align: center; overflow-wrap: break-word }
  h1 { font-size: 1.6rem; line-height: 1.25 }
  h1, a { color: var(--accent) }
  a, button { display: block; box-sizing: border-box; width: 100%; margin-top: 16px; padding: 14px; font: inherit; font-weight: bold }
  button { border: 0; border-radius: 12px; background: linear-gradient(#D4A843, #B8922F); color: #0D0F1A; cursor: pointer }`;

/** It needs no script and no sign-in, and holds nothing from the request. */
export function stopPage(language: Language, state: 'ask' | 'stopped' | 'unknown'): string {
  const words = wordsIn(language).stopPage;
  const { title, text } = words.states[state];
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${words.appName}</title>
<style>${STYLE}</style>
<main>
  <h1>${title}</h1>
  <p>${text}</p>
  ${state === 'ask' ? `<form method="post"><button>${words.stopButton}</button></form>` : ''}
  <a href="/${WEB_PREFIX}">${words.openApp}</a>
</main>
</html>`;
}
