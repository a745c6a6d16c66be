import type { Paths } from './paths';

export type MediaParams = {
  /** With no round or trip, it shows all that this device has yet to send. */
  MediaViewer: { mediaId: string; roundId?: string; tripId?: string };
};

export const mediaPaths: Paths<MediaParams> = {
  MediaViewer: 'photo/:mediaId',
};
