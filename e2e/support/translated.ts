import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';

const textsIn = (group: object): string[] =>
  Object.values(group).flatMap((value) => (typeof value === 'string' ? value : textsIn(value)));

/** Texts on show that are cut off, break inside a word, were left in English, or are a bare key or placeholder. */
function faultyTexts(englishOnly: string[]): string[] {
  const inStrip = (element: Element | null): boolean =>
    element !== null && (/auto|scroll/.test(getComputedStyle(element).overflowX) || inStrip(element.parentElement));
  const faults = new Set<string>();
  const nodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = nodes.nextNode(); node; node = nodes.nextNode()) {
    const [text, element] = [node.textContent ?? '', node.parentElement!];
    const { left, right, width } = element.getBoundingClientRect();
    const isIcon = /^\p{Co}$/u.test(text);
    if (width <= 1 || isIcon) continue;
    if (englishOnly.includes(text) || /{{|^[a-z]\w+(\.\w+)+$/.test(text)) faults.add(`not translated: ${text}`);
    const isCut = element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 8;
    const isOutside = (left < -1 || right > innerWidth + 1) && !inStrip(element);
    const mayBeCut =
      element instanceof SVGElement || (innerWidth > 1000 && element.closest('[data-testid=patient-row]'));
    if (isOutside || (isCut && !mayBeCut)) faults.add(`cut off: ${text}`);
    for (const { 0: word, index } of text.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1 && !/@|:\/\//.test(text)) faults.add(`broken: ${word}`);
    }
  }
  return [...faults];
}

/** Makes a check of the screen on show. With SCREENSHOTS set to a folder, it saves a picture of all that scrolls. */
export function translationCheck(texts: object, english: object) {
  const own = new Set(textsIn(texts));
  const englishOnly = textsIn(english).filter((text) => !own.has(text));
  return async (page: Page, name: string) => {
    // iOS never hyphenates, and not every browser has a dictionary.
    await page.evaluate(() => (document.body.style.hyphens = 'manual'));
    expect.soft(await page.evaluate(faultyTexts, englishOnly), name).toEqual([]);
    const folder = process.env.SCREENSHOTS;
    if (!folder) return;
    const size = page.viewportSize()!;
    const hidden = await page.evaluate(() =>
      Math.max(...[...document.querySelectorAll('div')].map((one) => one.scrollHeight - one.clientHeight)),
    );
    if (hidden > 20) await page.setViewportSize({ ...size, height: size.height + hidden });
    await page.screenshot({ path: join(folder, `${name}.png`) });
    await page.setViewportSize(size);
  };
}
