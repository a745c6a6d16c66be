import type { Page } from '@golf/core/schemas/common';
import type { TripSummary } from '@golf/core/schemas/trip';
import { CommonActions } from '@react-navigation/native';
import { matchQuery, type InfiniteData } from '@tanstack/react-query';
import { queryClient } from '@/services/api/queryClient';
import { tripKeys } from '@/services/api/trips';
import { reportCrash } from '@/services/crash/crashReports';
import type { Destination } from '@/services/push/message';
import { notify, setReminders, startNotifier } from '@/services/push/notifier';
import { push } from '@/services/push/push';
import { teeTimeReminders } from '@/services/push/teeTimeReminders';
import { navigationRef } from './navigationRef';

function open({ name, params }: Destination): void {
  const go = (): void => navigationRef.dispatch(CommonActions.navigate(name, params));
  if (navigationRef.isReady()) return go();
  const stop = navigationRef.addListener('ready', () => {
    stop();
    go();
  });
}

/** A player who is looking at the round sees its lock for themselves. */
function isInView({ params }: Destination): boolean {
  const shown = navigationRef.getCurrentRoute()?.params ?? {};
  return 'roundId' in shown && shown.roundId === params?.roundId;
}

/** Keeps the reminders in step with the upcoming trips that Home loads. Signing out clears both. */
function followTeeTimes(): void {
  const queryKey = tripKeys.list('upcoming');
  let scheduled: string | undefined;
  let scheduling = Promise.resolve();

  function schedule(): void {
    const pages = queryClient.getQueryData<InfiniteData<Page<TripSummary>>>(queryKey)?.pages ?? [];
    const reminders = teeTimeReminders(
      pages.flatMap(({ items }) => items),
      Date.now(),
    );
    if (JSON.stringify(reminders) === scheduled) return;
    scheduled = JSON.stringify(reminders);
    scheduling = scheduling.then(() => setReminders(reminders)).catch(reportCrash);
  }

  schedule();
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if ((type === 'updated' || type === 'removed') && matchQuery({ queryKey }, query)) schedule();
  });
}

/** Shows invitations, locked rounds and coming tee times, and opens the right screen at a tap. */
export function startNotifications(): void {
  startNotifier(open);
  push.onMessage((message) => {
    if (!isInView(message.opens)) notify(message).catch(reportCrash);
  });
  followTeeTimes();
}
