import { pointOf } from '@golf/core/places/distance';
import { plan, plannerRequest, type Plan } from '@golf/core/schemas/planner';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { badInput, HttpError } from '../http/errors';
import { perMinute } from '../http/rateLimits';
import { distinctCredits } from '../places/credits';
import { builtInPlaces } from '../places/search';
import { candidatesNear } from './candidates';
import { suggestWithModel } from './model';
import { suggestFromPlaces } from './suggestions';

export const plannerRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/planner',
    {
      config: { rateLimit: perMinute(20) },
      schema: { summary: 'Suggest places to eat and things to do', body: plannerRequest, response: { 200: plan } },
    },
    async ({ userId, body, log }): Promise<Plan> => {
      const centre = pointOf(body) ?? (await builtInPlaces(app.db, userId, body.locationName ?? '', null))[0];
      if (!centre) throw badInput('locationName', 'No such place is known. Give lat and lng.');
      const candidates = await candidatesNear(app, userId, centre);
      const source = app.config.PLANNER_URL ? 'model' : 'places';
      const suggestions =
        source === 'places'
          ? suggestFromPlaces(body.prompt, candidates)
          : await suggestWithModel(app.config, body, candidates).catch((error: Error) => {
              log.warn(`The planner's model failed: ${error.message}`);
              throw new HttpError(
                503,
                'planner_unavailable',
                'The language model gave no usable answer. Try again later.',
              );
            });
      return { source, suggestions, credits: distinctCredits(...suggestions.flatMap(({ credits }) => credits)) };
    },
  );
};
