// In a browser a message is a toast, which needs no permission and shows only while the page is open.
import { showToast } from '@/services/toast';
import type { Destination, PushMessage, Reminder } from './message';

/** A longer timer overflows, and fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

let open: (destination: Destination) => void;
let timers: ReturnType<typeof setTimeout>[] = [];

export function startNotifier(onOpen: (destination: Destination) => void): void {
  open = onOpen;
}

export const mayNotify = async (): Promise<boolean> => true;
export const askToNotify = mayNotify;

export async function notify({ title, body, opens }: PushMessage): Promise<void> {
  showToast(title, { detail: body, onPress: () => open(opens) });
}

export async function setReminders(reminders: Reminder[]): Promise<void> {
  timers.forEach(clearTimeout);
  timers = reminders
    .filter(({ at }) => at - Date.now() < LONGEST_TIMER_MS)
    .map((reminder) => setTimeout(() => notify(reminder), reminder.at - Date.now()));
}
