export function linearLight(level: number): number {
  const encoded = level / 255;
  return encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
}

/** Michelson contrast between two sRGB greys. */
export const michelson = (ground: number, letter: number): number =>
  (linearLight(ground) - linearLight(letter)) / (linearLight(ground) + linearLight(letter));
