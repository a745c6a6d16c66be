import { idParams, nothing, page, pageQuery } from '@golf/core/schemas/common';
import {
  courseChange,
  courseDetail,
  courseInput,
  courseQuery,
  courseTee,
  foundCourse,
  playedCourse,
  teeSetChange,
  teeSetParams,
} from '@golf/core/schemas/course';
import { credit } from '@golf/core/schemas/place';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { catalogueCredits } from './catalogue';
import { favouritesOf, playedBy, searchCourses } from './lists';
import { readCourse } from './read';
import { addStarterCourses } from './starter';
import { addCourse, addFavourite, changeCourse, removeFavourite, saveTee } from './write';

export const courseRoutes: FastifyPluginAsyncZod = async (app) => {
  const { db } = app;
  await addStarterCourses(db);

  app.get(
    '/courses',
    {
      schema: {
        summary: 'Search courses: the nearest first, or by name with no position',
        querystring: courseQuery,
        response: { 200: page(foundCourse) },
      },
    },
    ({ userId, query }) => searchCourses(db, userId, query),
  );

  app.get(
    '/courses/favourites',
    { schema: { summary: 'Your favourite courses', querystring: pageQuery, response: { 200: page(courseDetail) } } },
    ({ userId, query }) => favouritesOf(db, userId, query.cursor),
  );

  app.get(
    '/courses/played',
    {
      schema: { summary: 'The courses you have played', querystring: pageQuery, response: { 200: page(playedCourse) } },
    },
    ({ userId, query }) => playedBy(db, userId, query.cursor),
  );

  app.get(
    '/courses/credits',
    { schema: { summary: "The catalogue's sources", response: { 200: page(credit) } } },
    async () => ({
      items: await catalogueCredits(db),
      nextCursor: null,
    }),
  );

  app.post(
    '/courses',
    { schema: { summary: 'Add a course of your own', body: courseInput, response: { 200: courseDetail } } },
    async ({ userId, body }) => {
      await addCourse(db, userId, body);
      return readCourse(db, userId, body.id);
    },
  );

  app.get(
    '/courses/:id',
    { schema: { summary: 'A course and its tees', params: idParams, response: { 200: courseDetail } } },
    ({ userId, params }) => readCourse(db, userId, params.id),
  );

  app.put(
    '/courses/:id',
    {
      schema: {
        summary: 'Rename or place a course that you added',
        params: idParams,
        body: courseChange,
        response: { 200: courseDetail },
      },
    },
    async ({ userId, params, body }) => {
      await changeCourse(db, userId, params.id, body);
      return readCourse(db, userId, params.id);
    },
  );

  for (const [method, summary, change] of [
    ['PUT', 'Save a favourite', addFavourite],
    ['DELETE', 'Remove a favourite', removeFavourite],
  ] as const) {
    app.route({
      method,
      url: '/courses/:id/favourite',
      schema: { summary, params: idParams, response: { 204: nothing } },
      handler: async ({ userId, params }, reply) => {
        await change(db, userId, params.id);
        return reply.code(204).send();
      },
    });
  }

  app.put(
    '/courses/:id/tee-sets/:teeSetId',
    {
      schema: {
        summary: "Add or change your own tee; someone else's is copied under a new id",
        params: teeSetParams,
        body: teeSetChange,
        response: { 200: courseTee },
      },
    },
    ({ userId, params, body }) => saveTee(db, userId, params, body),
  );
};
