// As JSON.stringify writes them: an escaped backslash, which stays, or a control character or half a surrogate pair.
const UNPRINTABLE_IN_JSON = /\\\\|\\u[\da-f]{4}|\\[bf]|\p{Cc}/gu;

/** What a phone calls itself is no reason to refuse a result, but NUL and its like break the readers of our exports. */
export const printable = (json: string): string =>
  json.replace(UNPRINTABLE_IN_JSON, (found) => (found === '\\\\' ? found : '\ufffd'));
