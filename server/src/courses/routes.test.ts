import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addCourse, PARS } from '../testing/rounds';
import { useServer } from '../testing/useServer';

const server = useServer();

describe('adding a course', () => {
  test('a repeat does nothing, and a stranger sees none of it', async () => {
    const [ana, stranger] = await Promise.all([server.signUp('Ana'), server.signUp('Sam')]);
    const { courseId, teeSetId } = await addCourse(ana);
    const repeat = { id: courseId, name: 'Renamed', country: 'gb', holes: 18 };
    expect(await ana.post('/courses', repeat)).toMatchObject({
      name: 'Harbour Links',
      favourite: false,
      teeSets: [{ id: teeSetId, pars: PARS, rating: 72, yardages: null, mine: true }],
    });
    expect((await stranger.send('GET', `/courses/${courseId}`)).status).toBe(404);
    expect((await stranger.send('POST', '/courses', repeat)).status).toBe(409);
  });

  test('its owner adds and edits tees in place', async () => {
    const ana = await server.signUp('Ana');
    const { courseId, teeSetId } = await addCourse(ana);
    await ana.put(`/courses/${courseId}/tee-sets/${teeSetId}`, { name: 'Blue', pars: PARS, rating: 73.1, slope: 130 });
    await ana.put(`/courses/${courseId}/tee-sets/${randomUUID()}`, { name: 'Red', pars: PARS });
    expect((await ana.get(`/courses/${courseId}`)).teeSets).toMatchObject([
      { id: teeSetId, name: 'Blue', rating: 73.1 },
      { name: 'Red', rating: null },
    ]);
  });
});
