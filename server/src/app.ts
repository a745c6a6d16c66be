import type { FastifyInstance } from 'fastify';
import { accountRoutes } from './accounts/routes';
import { activityRoutes } from './activities/routes';
import type { Config } from './config';
import { courseRoutes } from './courses/routes';
import { openDatabase } from './database/open';
import { deletionRoutes } from './deletion/routes';
import { friendRoutes } from './friends/routes';
import { createHttpServer } from './http/setup';
import { mediaRoutes } from './media/routes';
import { placeRoutes } from './places/routes';
import { plannerRoutes } from './planner/routes';
import { openHub } from './realtime/hub';
import { realtimeRoutes } from './realtime/routes';
import { roundRoutes } from './rounds/routes';
import type { Services } from './services';
import { statisticsRoutes } from './statistics/routes';
import { tripRoutes } from './trips/routes';

/** The whole server, ready to listen. Closing it closes the database. */
export async function createApp(config: Config): Promise<FastifyInstance> {
  const database = await openDatabase(config);
  const services: Services = { config, db: database.db, hub: await openHub(config) };
  const app = await createHttpServer(config);
  for (const [name, service] of Object.entries(services)) app.decorate(name, service);
  app.addHook('onClose', async () => {
    await services.hub.close();
    await database.close();
  });

  for (const routes of [
    accountRoutes,
    activityRoutes,
    courseRoutes,
    deletionRoutes,
    friendRoutes,
    mediaRoutes,
    placeRoutes,
    plannerRoutes,
    realtimeRoutes,
    roundRoutes,
    statisticsRoutes,
    tripRoutes,
  ]) {
    await app.register(routes);
  }
  return app;
}
