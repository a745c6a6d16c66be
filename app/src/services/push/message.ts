/** The screen that a tap on a message opens. */
export interface Destination {
  name: 'Trip' | 'Recap' | 'Friends';
  params?: { tripId?: string; roundId?: string };
}

export interface PushMessage {
  title: string;
  body: string;
  opens: Destination;
}

export interface Reminder extends PushMessage {
  /** In epoch milliseconds. */
  at: number;
}
