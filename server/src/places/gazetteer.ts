/** The world's towns and airports, from npm data packages. It loads on first use. */
import { countryName } from '@golf/core/countries';
import {
  searchText,
  shortlistOf,
  standardWords,
  wordsOf,
  type Searchable,
  type Shortlist,
} from '@golf/core/courses/search';
import type { Point } from '@golf/core/schemas/place';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { setImmediate as otherWork } from 'node:timers/promises';
import { readPlaceData, type Airport, type PlaceData } from './placeData';

export interface Town extends Point {
  name: string;
  country: string;
  region: string | null;
  /** As in "Portland, OR". */
  regionCode: string | null;
  population: number;
}

export interface Gazetteer {
  airports: Shortlist<Airport & Searchable>;
  /** The largest towns that the query's first words could name. The caller checks the rest of its words. */
  townsLike: (query: string) => Town[];
  /** The nearest first. */
  townsAround: (point: Point, most: number, withinKm: number) => Town[];
  regionName: (country: string, code: string) => string | null;
}

const LINES_AT_A_TIME = 2000;
const MOST_TOWNS_A_PHRASE = 150;

/** All the names as one string of plain words, which is small and quick to scan, with where each line starts. */
async function indexNames({
  towns,
  figures,
}: PlaceData): Promise<{ names: string; lineStarts: Uint32Array; nameStarts: Uint32Array }> {
  const count = figures.length / 3;
  const [lineStarts, nameStarts] = [new Uint32Array(count + 1), new Uint32Array(count + 1)];
  const blocks: string[] = [];
  for (let first = 0; first < count; first += LINES_AT_A_TIME) {
    const block: string[] = [];
    for (let at = first; at < Math.min(count, first + LINES_AT_A_TIME); at++) {
      const start = lineStarts[at]!;
      const name = towns.slice(start, towns.indexOf('\t', start));
      const line = ` ${[...new Set([wordsOf(name).join(' '), standardWords(name).join(' ')])].join(' ')}\n`;
      block.push(line);
      lineStarts[at + 1] = towns.indexOf('\n', start) + 1;
      nameStarts[at + 1] = nameStarts[at]! + line.length;
    }
    blocks.push(block.join(''));
    await otherWork();
  }
  return { names: blocks.join(''), lineStarts, nameStarts };
}

async function load(): Promise<Gazetteer> {
  const data = await readPlaceData();
  const { names, lineStarts, nameStarts } = await indexNames(data);
  const { figures } = data;
  const regionName: Gazetteer['regionName'] = (country, code) => data.regions.get(`${country}-${code}`) ?? null;
  let positions: KDBush | undefined;

  function townAt(at: number): Town {
    const [name = '', country = '', code = ''] = data.towns.slice(lineStarts[at], lineStarts[at + 1]! - 1).split('\t');
    const [lat = 0, lng = 0, population = 0] = [...figures.subarray(at * 3, at * 3 + 3)].map((figure) =>
      Number(figure.toFixed(4)),
    );
    const region = regionName(country, code);
    return { name, country, region, regionCode: region && code, lat, lng, population };
  }

  function linesWith(phrase: string): number[] {
    const lines: number[] = [];
    let line = 0;
    for (
      let at = names.indexOf(phrase);
      at >= 0 && lines.length < MOST_TOWNS_A_PHRASE;
      at = names.indexOf(phrase, at + 1)
    ) {
      while (nameStarts[line + 1]! <= at) line++;
      lines.push(line);
    }
    return lines;
  }

  function indexPositions(): KDBush {
    const index = new KDBush(figures.length / 3, 64, Float32Array);
    for (let at = 0; at < figures.length; at += 3) index.add(figures[at + 1]!, figures[at]!);
    return index.finish();
  }

  return {
    regionName,
    airports: shortlistOf(
      data.airports.map((airport) => ({
        ...airport,
        text: searchText(airport.name, airport.town, 'airport'),
        area: searchText(airport.code, countryName(airport.country)),
      })),
    ),
    townsLike(query) {
      const phrases = [wordsOf(query), standardWords(query)].flatMap((words) =>
        [1, 2].map((count) => ` ${words.slice(0, count).join(' ')}`),
      );
      return [...new Set([...new Set(phrases)].flatMap(linesWith))].map(townAt);
    },
    townsAround: ({ lat, lng }, most, withinKm) =>
      around((positions ??= indexPositions()), lng, lat, most, withinKm).map(townAt),
  };
}

let loading: Promise<Gazetteer> | undefined;

export function gazetteer(): Promise<Gazetteer> {
  loading ??= load().catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}
