import { readFigures, readLengths, toYards, withoutSubtotals } from '@golf/core/courses/cardFigures';
import { standardWords } from '@golf/core/courses/search';
import { slope as slopeSchema, teeSetChange } from '@golf/core/schemas/course';
import { countryCode, courseName, decimal, position, shortText } from './fields';
import { BadRow, readRows, type CardRecord, type FileContents } from './record';
import { describeRow, NAME_COLUMNS, type Table, type TableRow } from './table';

export const TEE_COLUMNS = ['tee', 'teename', 'tees'];
const HOLES = Array.from({ length: 18 }, (_, at) => at + 1);

/** A row of the card: from one cell that lists it, or from a column a hole, such as `par_1`. */
function holeFigures(row: TableRow, names: string[], read: (text: string) => number[]): number[] {
  const listed = row.cell(...names);
  if (listed) return read(listed);
  const values = HOLES.map((hole) =>
    decimal(row.cell(...names.flatMap((name) => [`${name}${hole}`, `hole${hole}${name}`])), `${names[0]} ${hole}`),
  );
  const given = values.slice(0, values.findLastIndex((value) => value !== null) + 1);
  if (given.includes(null)) throw new BadRow(`a gap in the ${names[0]}`, `hole ${given.indexOf(null) + 1}`);
  return given as number[];
}

function cardOf(row: TableRow): CardRecord {
  const name = row.cell(...TEE_COLUMNS);
  if (!name || name.length > 40) throw new BadRow('no tee name, or one of over 40 characters');
  // A lone `par` cell is the total, and says nothing of the holes.
  const parRow = { ...row, cell: (...names: string[]) => row.cell(...names.filter((column) => column !== 'par')) };
  const pars = holeFigures(parRow, ['pars', 'par'], (text) => withoutSubtotals(readFigures(text)));
  const strokeIndex = holeFigures(row, ['strokeindexes', 'strokeindex', 'si', 'hcp'], readFigures);
  const yards = holeFigures(row, ['yards', 'yardages', 'yardage'], readLengths);
  const yardages = yards.length > 0 ? yards : holeFigures(row, ['metres', 'meters'], readLengths).map(toYards);
  const rating = decimal(row.cell('rating', 'courserating'), 'the rating');
  const slope = decimal(row.cell('slope', 'sloperating'), 'the slope');

  // A tee with no pars takes the course's, and is checked against them then.
  const orNull = (figures: number[]): number[] | null => (figures.length > 0 ? figures : null);
  const [issue] =
    (pars.length > 0
      ? teeSetChange.safeParse({
          name,
          pars,
          rating,
          slope,
          strokeIndex: orNull(strokeIndex),
          yardages: orNull(yardages),
        })
      : slopeSchema.nullable().safeParse(slope)
    ).error?.issues ?? [];
  if (issue)
    throw new BadRow(
      `the ${String(issue.path[0] ?? 'slope').replace('strokeIndex', 'stroke indexes')} cannot be right`,
      issue.message,
    );
  return { name, pars, totalPar: null, strokeIndex, yardages, rating, slope };
}

/** The project's own format: a row a tee. */
export function readTeeFile(table: Table): FileContents {
  return readRows('tees', table.rows, describeRow, (row) => {
    row.requireAligned();
    const name = courseName(row.cell(...NAME_COLUMNS));
    const town = shortText(row.cell('town', 'city'));
    const country = countryCode(row.cell('country'));
    const region = shortText(row.cell('region', 'state'));
    const card = cardOf(row);
    return {
      key: `file:${[name, town ?? '', region ?? '', country].map((part) => standardWords(part).join(' ')).join('|')}`,
      source: 'file',
      name,
      town,
      region,
      country,
      ...position(row.cell('lat', 'latitude'), row.cell('lng', 'lon', 'long', 'longitude')),
      holes: card.pars.length === 18 ? 18 : card.pars.length === 9 ? 9 : null,
      cards: [card],
      releases: [],
    };
  });
}
