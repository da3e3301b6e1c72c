import { Platform, type TextStyle } from 'react-native';

const onWeb = Platform.OS === 'web';
const family = (name: string) => (onWeb ? `${name}, system-ui, sans-serif` : name);

export const FONT = { regular: family('AtkinsonRegular'), bold: family('AtkinsonBold') };

/** Phones scale text themselves. Browsers scale only sizes given in rem. */
const scalable = (points: number) => (onWeb ? (`${points / 16}rem` as unknown as number) : points);

const sized = (fontFamily: string, size: number, line: number): TextStyle => ({
  fontFamily,
  fontSize: scalable(size),
  lineHeight: scalable(line),
});

const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const TYPE = {
  hero: { ...sized(FONT.bold, 52, 60), ...tabular },
  number: { ...sized(FONT.bold, 30, 36), ...tabular },
  title: sized(FONT.bold, 26, 32),
  heading: sized(FONT.bold, 20, 26),
  strong: sized(FONT.bold, 17, 24),
  body: sized(FONT.regular, 17, 24),
  caption: sized(FONT.regular, 15, 21),
  badge: sized(FONT.bold, 14, 18),
  overline: { ...sized(FONT.bold, 13, 18), letterSpacing: 1, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE;
