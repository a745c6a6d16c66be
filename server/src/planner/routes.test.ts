import { describe, expect, test } from 'vitest';
import { photonFeature, useService, type Answer } from '../places/testing/service';
import { useServer } from '../testing/useServer';

const trip = { locationName: 'St Andrews', lat: 56.34, lng: -2.8, startDate: '2027-05-01', endDate: '2027-05-04' };

describe('with no model', () => {
  const server = useServer();

  test('it offers towns to eat in and courses to play, and names no restaurant', async () => {
    const ana = await server.signUp('Ana');
    const dinner = await ana.post('/planner', { ...trip, prompt: 'Best steak for dinner?' });
    expect(dinner.source).toBe('places');
    expect(dinner.suggestions[0]).toMatchObject({ type: 'meal', title: 'Eat out in Saint Andrews', verified: true });
    for (const { title, placeName } of dinner.suggestions) expect(title).toBe(`Eat out in ${placeName}`);

    const golf = await ana.post('/planner', { locationName: 'Gullane', prompt: 'another course' });
    expect(golf.suggestions.map(({ title }) => title)).toContain('Play Muirfield');
    expect((await ana.post('/planner', { lat: 0, lng: -30, prompt: 'anything' })).suggestions).toEqual([]);
    expect(await ana.send('POST', '/planner', { ...trip, prompt: ' ' })).toMatchObject({
      status: 400,
      body: { error: { field: 'prompt' } },
    });
  });
});

describe('with a model and Photon', () => {
  const [model, photon] = [useService(), useService()];
  const server = useServer(() => ({
    PLANNER_URL: model.url,
    PLANNER_MODEL: 'small',
    PLANNER_KEY: 'key',
    PHOTON_URL: photon.url,
  }));
  photon.answer = (url) => [
    200,
    { features: url.search.includes('restaurant') ? [photonFeature('The Creel', 'amenity:restaurant')] : [] },
  ];
  const says = (content: unknown, finish_reason = 'stop'): Answer => [
    200,
    {
      choices: [
        { finish_reason, message: { content: typeof content === 'string' ? content : JSON.stringify(content) } },
      ],
    },
  ];

  test("a chosen place keeps the map's name and position, and anything else is unverified", async () => {
    const ana = await server.signUp('Ana');
    const suggestions = [
      { placeId: 'p1', type: 'activity', title: 'Renamed', reason: 'Good for a group.' },
      { placeId: 'p999', type: 'meal', title: 'The Golden Niblick', reason: '' },
    ];
    model.answer = () => says({ suggestions });
    const plan = await ana.post('/planner', { ...trip, prompt: 'Seafood' });
    expect(plan).toMatchObject({
      source: 'model',
      suggestions: [
        {
          type: 'meal',
          title: 'The Creel',
          notes: 'Restaurant, close by. Good for a group.',
          lat: 56.34,
          lng: -2.79,
          verified: true,
        },
        { title: 'The Golden Niblick', placeName: null, lat: null, verified: false },
      ],
      credits: [{ text: '© OpenStreetMap contributors' }],
    });

    const [{ url, headers, body }] = model.requests;
    const sent = JSON.parse(body);
    expect([url.pathname, headers.authorization, sent.model]).toEqual(['/v1/chat/completions', 'Bearer key', 'small']);
    expect(sent.response_format.json_schema.schema.required).toEqual(['suggestions']);
    expect(JSON.parse(sent.messages[1].content)).toMatchObject({
      request: 'Seafood',
      startDate: trip.startDate,
      endDate: trip.endDate,
    });
    expect(body).not.toContain(ana.id);
  });

  test.each<[string, Answer]>([
    ['empty', says('')],
    ['prose', says('Try the harbour.')],
    ['cut off', says({ suggestions: [] }, 'length')],
    ['another shape', says({ suggestions: [{ name: 'Inn' }] })],
    ['no choices', [200, { choices: [] }]],
    ['no such model', [404, { error: { message: 'model not found', code: null } }]],
    ['loading', [503, { error: { code: 503, message: 'Loading model' } }]],
  ])('a reply that is %s makes the planner unavailable', async (prompt, answer) => {
    const ana = await server.signUp('Ana');
    model.answer = () => answer;
    expect(await ana.send('POST', '/planner', { ...trip, prompt })).toMatchObject({
      status: 503,
      body: { error: { code: 'planner_unavailable' } },
    });
  });
});
