import { pgTable, uuid } from 'drizzle-orm/pg-core';

/**
 * A hash of the id of each deleted round, trip, activity, photo and video, so that a create which is sent again late
 * cannot bring it back. The triggers in migrations/0003_deletion_triggers.sql write and read it.
 */
export const deletedIds = pgTable('deleted_ids', { hash: uuid().primaryKey() });
