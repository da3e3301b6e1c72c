const gold = { gold: '#D4A843', goldDeep: '#B8922F', onGold: '#0D0F1A' };

const dark = {
  ...gold,
  page: '#0D0F1A',
  tabBar: '#0D0F1A',
  card: '#1A1D2E',
  input: '#1A1D2E',
  raised: '#222639',
  text: '#FFFFFF',
  muted: '#B8B8B8',
  accent: '#E8C468',
  accentWash: 'rgba(212, 168, 67, 0.14)',
  /** Behind what has come since a review. */
  newWash: 'rgba(255, 255, 255, 0.06)',
  /** A chart's second series. */
  second: '#8FBAF5',
  good: '#66BB6A',
  bad: '#FF9C9C',
  hairline: 'rgba(255, 255, 255, 0.08)',
  cardEdge: 'rgba(212, 168, 67, 0.08)',
  /** Keeps 3:1 against page, card and input. */
  outline: '#7C819B',
  track: '#31364F',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: '0 1px 4px rgba(0, 0, 0, 0.3)',
};

export type Palette = typeof dark;

const light: Palette = {
  ...gold,
  page: '#F5F5F7',
  tabBar: '#FFFFFF',
  card: '#FFFFFF',
  input: '#F0F0F5',
  raised: '#EAEAEF',
  text: '#1E2761',
  muted: '#666666',
  accent: '#7A5C12',
  accentWash: 'rgba(212, 168, 67, 0.16)',
  newWash: 'rgba(30, 39, 97, 0.06)',
  second: '#2457A6',
  good: '#256B29',
  bad: '#C62828',
  hairline: 'rgba(0, 0, 0, 0.08)',
  cardEdge: 'rgba(0, 0, 0, 0.06)',
  outline: '#7E8094',
  track: '#DCDCE4',
  scrim: 'rgba(13, 15, 26, 0.55)',
  shadow: '0 1px 4px rgba(30, 39, 97, 0.08)',
};

export const PALETTES = { dark, light };
export type Scheme = keyof typeof PALETTES;
export type Tone = 'text' | 'muted' | 'accent' | 'good' | 'bad' | 'onGold';
