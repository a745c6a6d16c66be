import { beforeAll, describe, expect, test } from 'vitest';
import type { Golfer } from '../testing/golfer';
import { useServer } from '../testing/useServer';
import { photonFeature, useService, type Answer } from './testing/service';

describe('with no service set', () => {
  const server = useServer();
  let ana: Golfer;
  beforeAll(async () => void (ana = await server.signUp('Ana')));

  test.each([
    ['st andrews', { kind: 'town', detail: 'Scotland, United Kingdom' }],
    ['malaga', { kind: 'town', name: 'Málaga', country: 'ES' }],
    ['Portland, ME', { kind: 'town', detail: 'Maine, United States' }],
    ['portland&lat=43.6&lng=-70.2', { kind: 'town', detail: 'Maine, United States' }],
    ['EDI', { kind: 'airport', name: 'Edinburgh Airport' }],
    ['faro airport', { kind: 'airport', country: 'PT' }],
    ['royal birkdale', { kind: 'course', town: 'Southport', lat: 53.62 }],
  ])('%s is found', async (query, first) =>
    expect((await ana.get(`/places?q=${query}`)).items[0]).toMatchObject(first),
  );

  test('a drive is an estimate, and says so', async () => {
    // 11.1 km apart, so 14.5 km of road: 5 km at 30 km/h and the rest at 60.
    expect(await ana.get('/route?from=56,-3&to=56.1,-3')).toEqual({
      minutes: 20,
      kilometres: 14.5,
      estimated: true,
      serviceDown: false,
    });
    expect(await ana.send('GET', '/route?from=56,-3&to=Dundee')).toMatchObject({
      status: 400,
      body: { error: { field: 'to' } },
    });
  });
});

describe('with Photon and OSRM', () => {
  const service = useService();
  const server = useServer(() => ({ PHOTON_URL: service.url, OSRM_URL: service.url }));
  let ana: Golfer;
  beforeAll(async () => void (ana = await server.signUp('Ana')));

  test("Photon's places come first with their credit, odd features are dropped, and a repeat is cached", async () => {
    const inn = photonFeature('Harbour Inn', 'tourism:hotel', { city: 'Crail', countrycode: 'gb' });
    service.answer = () => [200, { features: [inn, { geometry: null }, photonFeature(undefined, 'building:yes')] }];
    const found = await ana.get('/places?q=harbour%26&lat=56.34&lng=-2.8');
    await ana.get('/places?q=harbour%26&lat=56.34&lng=-2.8');
    expect(found.items[0]).toMatchObject({
      name: 'Harbour Inn',
      kind: 'lodging',
      town: 'Crail',
      country: 'GB',
      lat: 56.34,
      lng: -2.79,
    });
    expect(found.items.filter(({ id }) => id.startsWith('photon'))).toHaveLength(1);
    expect(found.credits[0].text).toBe('© OpenStreetMap contributors');
    expect(service.requests.map(({ url }) => url.pathname + url.search)).toEqual([
      '/api?q=harbour%26&limit=8&lat=56.340&lon=-2.800&lang=en',
    ]);
    expect(service.requests[0].headers['user-agent']).toContain('golf-scorecard-trips');
  });

  test.each<[string, Answer]>([
    ['Dundee', [400, { lang: [{ message: 'Not supported' }] }]],
    ['Glasgow', [200, '<html>']],
    ['Stirling', [200, { features: 'none' }]],
    ['Falkirk', null],
  ])('%s is still found when Photon answers %j', async (name, answer) => {
    service.answer = () => answer;
    const { items, serviceDown } = await ana.get(`/places?q=${name}`);
    expect([items[0].name, serviceDown]).toEqual([name, true]);
  });

  test('OSRM is asked longitude first, once, and its seconds become minutes', async () => {
    service.answer = () => [200, { code: 'Ok', routes: [{ duration: 1490.2, distance: 21_540.7 }] }];
    await ana.get('/route?from=56.34,-2.8&to=56.46,-2.97');
    expect(await ana.get('/route?from=56.34,-2.8&to=56.46,-2.97')).toEqual({
      minutes: 25,
      kilometres: 21.5,
      estimated: false,
      serviceDown: false,
    });
    expect(service.requests.map(({ url }) => url.pathname + url.search)).toEqual([
      '/route/v1/driving/-2.80000,56.34000;-2.97000,56.46000?overview=false&radiuses=5000;5000',
    ]);
  });

  test.each<[Answer, boolean, number]>([
    [[400, { code: 'NoRoute' }], false, 1],
    [[400, { code: 'NoSegment' }], false, 2],
    [[400, { code: 'InvalidQuery' }], true, 3],
    [[429, { message: 'Too Many Requests' }], true, 4],
    [[200, { code: 'Ok', routes: [] }], true, 5],
    [null, true, 6],
  ])('a drive is estimated when OSRM answers %j', async (answer, serviceDown, lng) => {
    service.answer = () => answer;
    expect(await ana.get(`/route?from=56,${lng}&to=56.1,${lng}`)).toMatchObject({
      minutes: 20,
      estimated: true,
      serviceDown,
    });
  });
});
