/** The web app's pages live under this path, apart from the API's routes. */
export const WEB_PREFIX = 'app';

export const joinPath = (code: string): string => `/${WEB_PREFIX}/join/${code}`;

/** Where an installed app starts. Unlike `joinPath`, it opens Home for someone who has joined. */
export const startPath = (code: string): string => `/${WEB_PREFIX}/?join=${code}`;

/** The code in a link to either path, or an empty string. */
export function codeInLink(link: string): string {
  const rest = link.split(joinPath(''))[1] ?? link.split(startPath(''))[1] ?? '';
  return /^[\w-]*/.exec(rest)?.[0] ?? '';
}

/** The secret is in the fragment, which no server or proxy sees. */
export const passkeyLinkPath = (secret: string): string => `/${WEB_PREFIX}/passkeys#link=${secret}`;

export const secretInPasskeyLink = (link: string): string | undefined => /#link=([\w-]{1,100})/.exec(link)?.[1];

/** The sessionStorage key of a token that lasts only as long as the browser tab. */
export const TAB_TOKEN_KEY = 'ms-monitoring.token';
