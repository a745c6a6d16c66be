import type { Config } from './config';
import type { Db } from './database/database';
import type { Hub } from './realtime/hub';

/** What every subject works with. The Fastify instance is one. */
export interface Services {
  config: Config;
  db: Db;
  hub: Hub;
}

declare module 'fastify' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this merges into Fastify's interface
  interface FastifyInstance extends Services {}

  interface FastifyRequest {
    /** The signed-in user. Empty on a public route. */
    userId: string;
  }

  interface FastifyContextConfig {
    /** Every route needs a session unless it sets this. */
    public?: boolean;
  }
}
