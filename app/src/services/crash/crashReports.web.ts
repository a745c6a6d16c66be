// Bugsnag's Expo library does not run in a browser, where React has already written the error to the console.
export async function startCrashReports(): Promise<void> {}

export function reportCrash(_error: unknown): void {}
