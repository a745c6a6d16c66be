/** The server that served the page, unless the live-reloading bundler did. */
export const serverUrl: string = (process.env.EXPO_PUBLIC_SERVER_URL || location.origin).replace(/\/+$/, '');
