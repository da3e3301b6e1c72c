/** Screen readers choose their voice by it, and browsers their hyphenation. */
export function markPageLanguage(tag: string): void {
  document.documentElement.lang = tag;
}

/** A browser's prompts are in its own language. */
export function askSystemFor(_tag: string): void {}
