import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import type { Golfer } from '../../testing/golfer';
import { PARS, STROKE_INDEX } from '../../testing/rounds';
import { useServer } from '../../testing/useServer';
import { markCatalogueChanged } from '../catalogue';
import { addStarterCourses } from '../starter';
import { courseRecords, courses } from '../tables';
import { importCourses } from './importCourses';

/** The fixtures' courses are fictional, apart from the name and position of the Old Course. */
const [OLD, NEW, MAP, TEES] = ['release-old.csv', 'release-new.csv', 'map.geojson', 'tees.csv'].map((name) =>
  join(import.meta.dirname, 'fixtures', name),
);

const server = useServer();
let ana: Golfer;
let folder: string;

async function reset() {
  await server.db.delete(courses);
  await server.db.delete(courseRecords);
  await addStarterCourses(server.db);
}

beforeAll(async () => {
  ana = await server.signUp('Ana');
  folder = await mkdtemp(join(tmpdir(), 'golf-import-'));
});
beforeEach(reset);
afterAll(() => rm(folder, { recursive: true }));

async function run(...files: string[]) {
  const lines: string[] = [];
  await importCourses(server.db, files, (line) => lines.push(line));
  return lines.join('\n');
}

async function fileOf(contents: string | Buffer) {
  const path = join(folder, 'file');
  await writeFile(path, contents);
  return path;
}

const find = async (query: string) => (await ana.get(`/courses?q=${query}`)).items;

async function catalogue() {
  const found = await Promise.all(
    ['heron vass', 'heron austin', 'cedar', 'gappy', 'withdrawn', 'andrews old', 'brae crieff', 'fleurie'].map(find),
  );
  return JSON.parse(JSON.stringify(found, (key, value) => (key === 'id' ? undefined : value)));
}

test("releases fill each other's gaps, duplicates merge, and what is skipped is reported", async () => {
  const report = await run(OLD, NEW, MAP, TEES);
  expect(await catalogue()).toMatchObject([
    [
      {
        name: 'Heron Marsh Golf Club',
        region: 'North Carolina',
        teeSets: [
          { name: 'Blue', pars: PARS, rating: 72.4, slope: 131 },
          { name: 'Standard', pars: PARS, strokeIndex: STROKE_INDEX, rating: null },
        ],
      },
    ],
    [{ region: 'Texas', teeSets: [], knownPars: null }],
    [
      {
        name: 'The Cedar Nine',
        holes: 9,
        region: 'Oregon',
        teeSets: [{ pars: PARS.slice(0, 9), strokeIndex: STROKE_INDEX.slice(0, 9) }],
      },
    ],
    [{ teeSets: [], knownPars: [null, null, ...PARS.slice(2)] }],
    [],
    [{ name: 'St Andrews Old Course', lat: 56.351, lng: -2.814 }],
    [{ town: 'Crieff', country: 'GB', lat: 56.38, holes: 9, teeSets: [{ name: 'Yellow' }] }],
    [
      {
        teeSets: [
          { name: 'White', yardages: PARS.map((par) => par * 90) },
          { name: 'Red', strokeIndex: null },
        ],
      },
    ],
  ]);
  expect(report).toMatch(/Skipped 1 row: a range.*\n +line 7: Roadside Driving Range/);
  expect(report).toMatch(/Skipped 1 row: no name\n +feature 3/);
  expect(report).toMatch(/Kept 1 row: a par outside 3 to 6/);
  expect((await ana.get('/courses/credits')).items.map(({ text }) => text)).toEqual(
    expect.arrayContaining(['Contains data from OpenGolfAPI (opengolfapi.org)', '© OpenStreetMap contributors']),
  );
});

test('the order makes no difference, and a repeat changes nothing', async () => {
  await run(OLD, NEW, MAP, TEES);
  const together = await catalogue();
  await reset();
  for (const file of [TEES, MAP, await fileOf(gzipSync(await readFile(NEW))), OLD]) await run(file);
  expect(await catalogue()).toEqual(together);
  expect(await run(NEW, TEES, OLD, MAP)).toContain('Courses: 0 added, 0 updated\n  Tees: 0 added, 0 updated');
});

test('a course keeps its id as files arrive, and a withdrawn favourite still opens', async () => {
  await run(TEES, OLD);
  const [[brae], [withdrawn]] = [await find('brae'), await find('withdrawn')];
  await ana.put(`/courses/${withdrawn.id}/favourite`);
  await run(MAP, NEW);
  expect(await find('brae')).toMatchObject([{ id: brae.id, teeSets: [{ id: brae.teeSets[0].id }] }]);
  expect(await find('withdrawn')).toEqual([]);
  expect((await ana.get('/courses/favourites')).items).toMatchObject([
    { name: 'Withdrawn Links', teeSets: [{ pars: PARS }] },
  ]);
});

test('search follows a change that another process made in the database', async () => {
  const [{ id }] = await find('brora');
  await server.db.update(courses).set({ name: 'Clynelish Links' }).where(eq(courses.id, id));
  await markCatalogueChanged(server.db);
  expect(await find('clynelish')).toMatchObject([{ id }]);
});

test('a tee file is read as a spreadsheet saves it; a new rating replaces the old, and a blank erases nothing', async () => {
  await run(TEES);
  const sheet = [
    '\ufeffRatings 2027;;',
    '',
    ' Course ;Town;Country;Tee;Course Rating;Slope',
    'COTE FLEURIE;Honfleur;France;white;"70,9";',
    ';;;;;',
  ];
  await run(await fileOf(sheet.join('\r\n')));
  expect(await find('fleurie')).toMatchObject([
    { lat: 49.41, teeSets: [{ rating: 70.9, slope: 128, strokeIndex: STROKE_INDEX }, { name: 'Red' }] },
  ]);
});

test('a position may have compass letters or an accountant’s minus, and a title may start with a bracket', async () => {
  const positions = ['56.38° N,3.84° W', '56.38,(3.84)', '56.38n,3.84-', '3.84 W,56.38 N'];
  const rows = positions.map((position, at) => `Brae ${at},GB,${position},White,${PARS.join(' ')}`);
  const report = await run(await fileOf(['[Draft] Ratings', 'course,country,lat,lng,tee,pars', ...rows].join('\n')));
  expect(await find('brae')).toMatchObject(Array(3).fill({ lat: 56.38, lng: -3.84 }));
  expect(report).toMatch(/the latitude is not a number\n +line 6/);
});

test('each bad row of a tee file is reported by line', async () => {
  const nine = PARS.slice(0, 9).join(' ');
  const rows = [
    `Good,GB,White,35,120,${nine}`,
    `Far,GB,White,71,120,${nine}`,
    `Lost,Atlantis,White,,,${nine}`,
    `Shifted,GB,White,35,2,120,${nine}`,
    'Bare,GB,White,70,120,',
  ];
  const report = await run(await fileOf(['course,country,tee,rating,slope,pars', ...rows].join('\n')));
  expect(report).toContain('line 3: Far (A rating of 71 is too far from par 36)');
  expect(report).toContain('line 4: Lost (Atlantis)');
  expect(report).toMatch(/more cells than the header.*\n +line 5: Shifted/);
  expect(report).toMatch(/no pars.*\n +Bare, White tee/);
});

test.each([
  ['', /it is empty/],
  ['hello', /no header row/],
  ['{"type":"Topology"}', /not a GeoJSON FeatureCollection/],
  [Buffer.from('course,country,tee\nCôte,FR,Red', 'latin1'), /not UTF-8/],
  [gzipSync('course,country,tee').subarray(0, 15), /cut short/],
])('an unreadable file stops the whole import (%#)', async (contents, message) => {
  await expect(run(TEES, await fileOf(contents))).rejects.toThrow(message);
  expect(await find('fleurie')).toEqual([]);
});
