/** A phone build is given its server's address when it is built. */
export const serverUrl: string = (process.env.EXPO_PUBLIC_SERVER_URL || 'http://localhost:3000').replace(/\/+$/, '');
