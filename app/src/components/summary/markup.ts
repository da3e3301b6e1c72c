import type { Drawing } from '../charts/shapes';

/** Text that is already markup. Anything else is escaped on its way into a page. */
export class Markup {
  constructor(readonly source: string) {}
}

type Part = string | number | Markup | readonly Markup[];

function sourceOf(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (typeof part === 'object') return part.map(sourceOf).join('');
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export const markup = (literals: TemplateStringsArray, ...parts: Part[]): Markup =>
  new Markup(literals.reduce((source, literal, index) => source + sourceOf(parts[index - 1] ?? '') + literal));

const attributes = (values: Record<string, string | number | undefined>): Markup[] =>
  Object.entries(values).flatMap(([name, value]) =>
    value === undefined ? [] : markup` ${name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`)}="${value}"`,
  );

export function svgOf({ width, height, paths, labels }: Drawing): Markup {
  const shapes = [
    ...paths.map((path) => markup`<path${attributes({ ...path })}/>`),
    ...labels.map(({ text, ...label }) => markup`<text${attributes(label)}>${text}</text>`),
  ];
  return markup`<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" stroke-linecap="round" stroke-linejoin="round">${shapes}</svg>`;
}
