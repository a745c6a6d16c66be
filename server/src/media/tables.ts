import type { MediaKind } from '@golf/core/schemas/media';
import { sql } from 'drizzle-orm';
import { check, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { createdAt, instant } from '../database/columns';
import { rounds } from '../rounds/tables';
import { trips } from '../trips/tables';

export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    roundId: uuid().references(() => rounds.id, { onDelete: 'cascade' }),
    /** Null for a round's media, which outlives the round's trip. */
    tripId: uuid().references(() => trips.id, { onDelete: 'cascade' }),
    hole: integer(),
    kind: text().$type<MediaKind>().notNull(),
    storageKey: text().notNull(),
    thumbnailKey: text(),
    contentType: text().notNull(),
    bytes: integer().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    durationSec: doublePrecision(),
    /** `YYYY-MM-DDTHH:mm:ss`, which sorts as text. */
    cameraTime: text().notNull(),
    /** Signs this row's addresses, so every server agrees with no key to set. It is never sent. */
    signingSecret: uuid().notNull().defaultRandom(),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.roundId),
    index().on(table.tripId),
    index().on(table.ownerId),
    check('media_one_album', sql`(${table.roundId} is null) <> (${table.tripId} is null)`),
  ],
);

/**
 * Every file in the store, listed before it is written. However its media row goes, the database leaves the file
 * listed with no `mediaId`, and the sweep removes it.
 */
export const mediaFiles = pgTable(
  'media_files',
  {
    key: text().primaryKey(),
    mediaId: uuid().references(() => media.id, { onDelete: 'set null' }),
    /** An upload or a sweep is at work on the file until then. */
    busyUntil: instant(),
  },
  (table) => [index().on(table.mediaId)],
);
