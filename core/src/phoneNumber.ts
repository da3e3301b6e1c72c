const DIGITS_AND_SEPARATORS = String.raw`[\d ()./\u2010-\u2015-]*`;
const NUMBER = String.raw`\+?${DIGITS_AND_SEPARATORS}\d{2}${DIGITS_AND_SEPARATORS}`;
/** As English, French and German write it. */
const EXTENSION = String.raw`[,; ]*\(?(?:extension|extn?|x|#|poste|durchwahl|dw|app(?:arat)?)[.:= ]*(\d{1,8})\)?`;

export const PHONE_NUMBER = new RegExp(`^(${NUMBER})(?:${EXTENSION})?$`, 'i');

/** What a phone dials. A comma makes it pause before the extension. */
export function dialString(written: string): string {
  const [, number = written, extension] = PHONE_NUMBER.exec(written) ?? [];
  // In "+44 (0)20 ..." the bracketed zero is not dialled.
  const digits = number.replace(/^(\+[\d ]+)\(0\)/, '$1').replace(/[^\d+]/g, '');
  return extension ? `${digits},${extension}` : digits;
}
