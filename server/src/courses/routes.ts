import { idParams } from '@golf/core/schemas/common';
import { courseDetail, courseInput, courseTee, teeSetChange, teeSetParams } from '@golf/core/schemas/course';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { readCourse } from './read';
import { addCourse, saveTee } from './write';

export const courseRoutes: FastifyPluginAsyncZod = async (app) => {
  const { db } = app;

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
