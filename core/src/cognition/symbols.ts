export const SYMBOL_GRID = 24;

/**
 * Filled SVG paths on a square grid, drawn with the even-odd rule. They differ in outline and in where their ink
 * lies, so that they stay apart when small or blurred. None is a letter, a digit, or another one turned or mirrored.
 */
export const SYMBOL_PATHS = {
  halfMoon: 'M12 1a11 11 0 1 0 0 22a11 11 0 1 0 0-22zM12 4a8 8 0 0 1 0 16z',
  peak: 'M12 2L23.5 22H0.5z',
  bow: 'M1 4L12 10.5L23 4V20L12 13.5L1 20z',
  waves: 'M1 6Q6.5-1 12 4.5T23 3V7.5Q17.5 14.5 12 9T1 10.5zM1 17Q6.5 10 12 15.5T23 14V18.5Q17.5 25.5 12 20T1 21.5z',
  spark: 'M12 0Q13.5 10.5 24 12Q13.5 13.5 12 24Q10.5 13.5 0 12Q10.5 10.5 12 0z',
  tiles: 'M1 1H12V12H1zM12 12H23V23H12z',
  dots: 'M5 1a4.5 4.5 0 1 0 0 9a4.5 4.5 0 1 0 0-9zM19 1a4.5 4.5 0 1 0 0 9a4.5 4.5 0 1 0 0-9zM12 14a4.5 4.5 0 1 0 0 9a4.5 4.5 0 1 0 0-9z',
  frame: 'M1 1H23V23H1zM4 4V20H20V4zM9 9H15V15H9z',
  leaf: 'M1 23Q5 5 23 1Q19 19 1 23z',
} as const;

export type SymbolId = keyof typeof SYMBOL_PATHS;
export const SYMBOL_IDS = Object.keys(SYMBOL_PATHS) as SymbolId[];
