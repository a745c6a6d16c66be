import { z } from 'zod';
import { MAX_POST_LENGTH } from '../trips/limits';
import { id, instant, text } from './common';
import { mediaItem } from './media';

export const postInput = z.object({ id, text: text(1, MAX_POST_LENGTH) });
export type PostInput = z.infer<typeof postInput>;

export const tripPost = z.object({
  id,
  tripId: id,
  authorId: id,
  authorName: z.string(),
  text: z.string(),
  createdAt: instant,
});
export type TripPost = z.infer<typeof tripPost>;

const card = z.object({ id: z.string(), createdAt: instant });
const roundCard = card.extend({ roundId: id, courseName: z.string() });

export const feedEntry = z.discriminatedUnion('kind', [
  tripPost.extend({ kind: z.literal('post') }),
  roundCard.extend({ kind: z.literal('birdie'), name: z.string(), hole: z.int(), par: z.int(), strokes: z.int() }),
  roundCard.extend({
    kind: z.literal('round'),
    players: z.array(
      z.object({ name: z.string(), gross: z.int().nullable(), toPar: z.int().nullable(), leader: z.boolean() }),
    ),
    games: z.array(z.object({ title: z.string(), summary: z.string() })),
  }),
  card.extend({
    kind: z.literal('media'),
    authorId: id,
    authorName: z.string(),
    roundId: id.nullable(),
    courseName: z.string().nullable(),
    media: z.array(mediaItem).describe('Oldest first'),
  }),
]);
export type FeedEntry = z.infer<typeof feedEntry>;
