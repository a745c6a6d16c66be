import { eq, inArray, lt, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import { users } from '../accounts/tables';
import type { Db } from '../database/database';
import { connections, servers } from './tables';

const FLUSH_MS = 500;
const HEARTBEAT_MS = 10_000;

interface Presence {
  connected: boolean;
  /** When the user's last socket closed, in epoch milliseconds. */
  lastSeen: number;
}

/** Who has a socket open on any server. Users who never had one are left out. */
export async function presenceOf(db: Db, userIds: string[]): Promise<Map<string, Presence>> {
  const rows = await db
    .select({
      userId: connections.userId,
      connected: sql<boolean>`bool_or(${connections.leftAt} is null and ${servers.seenAt} > now() - interval '30 seconds')`,
      lastSeen: sql`max(coalesce(${connections.leftAt}, ${servers.seenAt}))`.mapWith(Date.parse),
    })
    .from(connections)
    .innerJoin(servers, eq(servers.id, connections.serverId))
    .where(inArray(connections.userId, userIds))
    .groupBy(connections.userId);
  return new Map(rows.map(({ userId, ...presence }) => [userId, presence]));
}

/** Records this server's connections, in batches. Call the result whenever a user's sockets change. */
export function trackPresence(app: FastifyInstance): (userId: string) => void {
  const serverId = randomUUID();
  const changed = new Set<string>();
  let lastBeat = 0;

  async function flush(): Promise<void> {
    if (changed.size === 0 && Date.now() - lastBeat < HEARTBEAT_MS) return;
    const batch = [...changed];
    changed.clear();
    try {
      await app.db
        .insert(servers)
        .values({ id: serverId })
        .onConflictDoUpdate({ target: servers.id, set: { seenAt: sql`now()` } });
      lastBeat = Date.now();
      if (batch.length === 0) return;
      const online = Object.fromEntries(batch.map((userId) => [userId, app.hub.sockets.has(userId)]));
      await app.db.execute(sql`
        insert into ${connections} (user_id, server_id, left_at)
        select ${users.id}, ${serverId}, case when online.value = 'false' then now() end
        from jsonb_each_text(${JSON.stringify(online)}::text::jsonb) online join ${users} on ${users.id} = online.key::uuid
        on conflict (user_id, server_id) do update set left_at = excluded.left_at`);
    } catch {
      batch.forEach((userId) => changed.add(userId));
    }
  }

  let flushing = Promise.resolve();
  const timer = setInterval(() => (flushing = flushing.then(flush)), FLUSH_MS);
  app.addHook('onReady', async () => {
    await app.db.delete(servers).where(lt(servers.seenAt, sql`now() - interval '1 day'`));
  });
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await flushing;
  });
  return (userId) => changed.add(userId);
}
