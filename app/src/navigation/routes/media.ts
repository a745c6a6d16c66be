import type { Paths } from './paths';

export type MediaParams = {
  MediaViewer: { mediaId: string; roundId?: string; tripId?: string };
};

export const mediaPaths: Paths<MediaParams> = {
  MediaViewer: 'photo/:mediaId',
};
