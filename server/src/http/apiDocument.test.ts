import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { befriend, request, type Golfer } from '../testing/golfer';
import { upload } from '../testing/media/files';
import { addCourse, PARS, score, startRound, STROKE_INDEX } from '../testing/rounds';
import { MALFORMED, sampleOf, spoiled } from '../testing/schemaSamples';
import { addItem, startTrip, teeSheetOn } from '../testing/trips';
import { useServer } from '../testing/useServer';

/** Written into everything that the owner keeps private. */
const SECRET = 'Zanzibar';
/** A media file checks its own bearer token or signature. */
const PUBLIC = /^\/(health|openapi\.json|realtime|auth\/\w+|media\/\{id\}(\/thumbnail)?)$/;

const server = useServer();
let operations;

beforeAll(async () => {
  const { paths } = (await request(`${server.url}/openapi.json`, 'GET')).body;
  operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods as object).map(([method, rest]) => ({ ...rest, path, method: method.toUpperCase() })),
  );
  // What ends a session or removes something goes last, the widest of all at the very end.
  const lateness = ({ method, path }) => (method === 'DELETE' ? 1000 - path.length : Number(/lock|leave/.test(path)));
  operations.sort((a, b) => lateness(a) - lateness(b));
});

/** A golfer with one of everything, all private. `ids` are by a path's first part, and `known` by field name. */
async function privateWorld() {
  const [owner, friend] = [await server.signUp('Ana'), await server.signUp('Ben')];
  await befriend(owner, friend);
  const course = await addCourse(owner, {}, { name: `${SECRET} Links` });
  const trip = await startTrip(owner, [friend, SECRET], { name: SECRET });
  const round = await startRound(owner, [owner, friend, SECRET], { ...course, games: () => [{ type: 'skins' }] });
  await score(owner, round, [[4], [5], [6]]);
  const [itemId, postId, activityId] = [randomUUID(), randomUUID(), randomUUID()];
  await addItem(trip, { title: SECRET }, itemId);
  await owner.post(`${trip.path}/posts`, { id: postId, text: SECRET });
  const sheet = teeSheetOn(trip, course);
  await sheet.save([['Ana', 'Ben']]);
  const times = { startedAt: '2026-06-01T08:00:00Z', endedAt: '2026-06-01T09:00:00Z' };
  await owner.post('/activities', {
    id: activityId,
    type: 'shooting',
    ...times,
    shots: 9,
    hits: 5,
    discipline: SECRET,
  });
  const photo = await upload(owner, { roundId: round.id });

  const ids = {
    rounds: round.id,
    trips: trip.id,
    courses: course.courseId,
    media: photo.id,
    activities: activityId,
    users: owner.id,
  };
  const seatId = round.players[2].id;
  const known = {
    ...{ pars: PARS, strokeIndex: STROKE_INDEX, yardages: PARS.map((par) => par * 90), rating: 72, timeZone: 'UTC' },
    ...{ ...course, roundId: round.id, tripId: trip.id, itemId, postId, sheetId: sheet.id, memberId: trip.ids[SECRET] },
    ...{ seatId, playerId: seatId, roundPlayerId: seatId, sideGameId: round.sideGames[0].id, cursor: undefined },
  };
  return { owner, ids, known };
}

function sampleRequest({ path, parameters = [], requestBody }, { ids, known }) {
  const values = (place: string) =>
    Object.fromEntries(
      parameters.filter((one) => one.in === place).map(({ name, schema }) => [name, sampleOf(schema, known, name)]),
    );
  const ownId = ids[path.split('/')[1]];
  const body = requestBody?.content['application/json']?.schema;
  return {
    params: { ...values('path'), ...(ownId && { id: ownId }) },
    query: values('query'),
    body: body && sampleOf(body, known),
  };
}

function call({ method, path }, { params, query, body }, golfer?: Golfer) {
  const encode = (value: unknown) => encodeURIComponent(String(value).toWellFormed());
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encode(value)}`,
  );
  return server.app.inject({
    method,
    url: `${path.replace(/\{(\w+)\}/g, (_whole, name) => encode(params[name]))}?${pairs.join('&')}`,
    headers: { ...(golfer && { authorization: `Bearer ${golfer.token}` }), 'content-type': 'application/json' },
    payload: JSON.stringify(body),
  });
}

const endsSession = ({ method, path }) => method === 'DELETE' && /^\/(auth|me$)/.test(path);

test('no route answers a stranger with private data, or lets them change it', async () => {
  const world = await privateWorld();
  const stranger = await server.signUp('Sam');
  const faults: string[] = [];
  expect(operations.length).toBeGreaterThan(50);

  for (const operation of operations.filter((one) => !endsSession(one))) {
    const { method, path } = operation;
    const sample = sampleRequest(operation, world);
    const [anonymous, signedIn] = [await call(operation, sample), await call(operation, sample, stranger)];
    if (anonymous.statusCode !== 401 && !PUBLIC.test(path)) faults.push(`${method} ${path} needs no session`);
    if ((anonymous.body + signedIn.body).includes(SECRET)) faults.push(`${method} ${path} shows private data`);
    // Removing what is not there may be answered as done; the owner's view below shows that it was not.
    const ofOwnersThing = /^\/(rounds|trips|courses|media|activities)\/\{id\}/.test(path);
    const allowed = method === 'DELETE' ? [204, 404] : [404];
    if (ofOwnersThing && !allowed.includes(signedIn.statusCode))
      faults.push(`${method} ${path}: ${signedIn.statusCode}`);
  }
  expect(faults).toEqual([]);
  for (const kind of ['rounds', 'trips', 'courses', 'activities']) {
    expect(JSON.stringify(await world.owner.get(`/${kind}/${world.ids[kind]}`))).toContain(SECRET);
  }
  expect((await world.owner.send('GET', `/media/${world.ids.media}`)).status).toBe(200);
});

test('no malformed input gives a 500', { timeout: 600_000 }, async () => {
  const world = await privateWorld();
  const faults = new Map<string, string>();
  for (const operation of operations.filter((one) => !endsSession(one))) {
    const sample = sampleRequest(operation, world);
    const variants = [
      ...['params', 'query'].flatMap((place) =>
        Object.keys(sample[place]).flatMap((name) =>
          MALFORMED.map((value) => ({ [place]: { ...sample[place], [name]: value } })),
        ),
      ),
      ...(operation.method === 'GET' ? [] : [...spoiled(sample.body)].map((body) => ({ body }))),
    ];
    for (const variant of [...variants, {}]) {
      const { statusCode } = await call(operation, { ...sample, ...variant }, world.owner);
      if (statusCode >= 500) faults.set(`${operation.method} ${operation.path}`, JSON.stringify(variant).slice(0, 500));
    }
  }
  expect([...faults]).toEqual([]);
  expect((await world.owner.send('GET', '/me')).status).toBe(200);
});
