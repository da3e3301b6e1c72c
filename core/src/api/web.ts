/** The web app's pages live under this path, apart from the API's routes. */
export const WEB_PREFIX = 'app';

export const joinPath = (code: string): string => `/${WEB_PREFIX}/join/${code}`;

/** The sessionStorage key of a token that lasts only as long as the browser tab. */
export const TAB_TOKEN_KEY = 'ms-monitoring.token';
