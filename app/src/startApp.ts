import { restoreQueries } from '@/services/api/queryClient';
import { restoreSession } from '@/stores/session';

let starting: Promise<void> | undefined;

async function start(): Promise<void> {
  await restoreSession();
  await restoreQueries();
}

/** Reads what the first screen needs from the device, and starts the services. None of it waits for the network. */
export function startApp(): Promise<void> {
  return (starting ??= start());
}
