import * as Notifications from 'expo-notifications';
import { showToast } from '@/services/toast';
import type { Destination, PushMessage, Reminder } from './message';

const CHANNEL = 'trips-and-rounds';

let open: (destination: Destination) => void;

const contentOf = ({ title, body, opens }: PushMessage): Notifications.NotificationContentInput => ({
  title,
  body,
  data: { opens },
});

export function startNotifier(onOpen: (destination: Destination) => void): void {
  open = onOpen;
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  function follow(response: Notifications.NotificationResponse | null): void {
    const opens = response?.notification.request.content.data?.opens;
    if (!opens) return;
    Notifications.clearLastNotificationResponse();
    open(opens as Destination);
  }
  // The tap may be what started the app.
  follow(Notifications.getLastNotificationResponse());
  Notifications.addNotificationResponseReceivedListener(follow);
}

/** Android shows its permission prompt only once the app has a channel. iOS ignores this. */
async function openChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Trips and rounds',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function mayNotify(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export async function askToNotify(): Promise<boolean> {
  await openChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Without permission it shows inside the app. */
export async function notify(message: PushMessage): Promise<void> {
  if (!(await mayNotify()))
    return showToast(message.title, { detail: message.body, onPress: () => open(message.opens) });
  await openChannel();
  await Notifications.scheduleNotificationAsync({ content: contentOf(message), trigger: { channelId: CHANNEL } });
}

/** Replaces all reminders. The system shows them even with the app closed. The first is the moment to ask permission. */
export async function setReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length === 0) return;
  if ((await Notifications.getPermissionsAsync()).status === 'undetermined') await askToNotify();
  await openChannel();
  for (const reminder of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: contentOf(reminder),
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: reminder.at, channelId: CHANNEL },
    });
  }
}
