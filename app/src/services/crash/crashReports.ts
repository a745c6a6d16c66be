import type { Client, Event } from '@bugsnag/expo';

let client: Client | undefined;

/** Keeps the kind of error, its stack and the phone's model. A message can quote a name or a token, so it goes too. */
function anonymise(event: Event): void {
  event.setUser(undefined, undefined, undefined);
  delete event.device.id;
  event.breadcrumbs = [];
  for (const error of event.errors) error.errorMessage = '';
}

/** Without a key, Bugsnag is never loaded. */
export async function startCrashReports(): Promise<void> {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_KEY;
  if (!apiKey) return;
  const { default: Bugsnag } = await import('@bugsnag/expo');
  client = Bugsnag.start({ apiKey, autoTrackSessions: false, enabledBreadcrumbTypes: [], onError: anonymise });
}

export function reportCrash(error: unknown): void {
  client?.notify(error instanceof Error ? error : new Error('Something other than an error was thrown'));
}
