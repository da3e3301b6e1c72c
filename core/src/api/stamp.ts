/** Headers on every reply of the API, also on a refusal and a 304. */
export const VERSION_HEADER = 'server-version';
/** An ISO instant. A proxy may rewrite `Date`, but leaves this alone. */
export const TIME_HEADER = 'server-time';
