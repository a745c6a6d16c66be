import { OperatorError } from '../../operatorError';
import { countryCode, courseName, decimal, position, requireGolfCourse, shortText } from './fields';
import { BadRow, readRows, type FileContents, type HoleFigures } from './record';
import { describeRow, type Table, type TableRow } from './table';

const HOLES = Array.from({ length: 18 }, (_, at) => at + 1);
/** The lowest par of eighteen holes is 54, and the highest of nine is well under it. */
const HIGHEST_NINE = 45;

/** Undoes what the source does to names: "Hilltm" for Hill™, and "The" moved to the end. */
function repairName(name: string): string {
  return name
    .replace(/(?<=[a-z]{2})tm\b/g, '')
    .replace(/^(?:The )?(.+?),? The$/, (_, rest: string) =>
      / At /.test(rest) ? rest.replace(' At ', ' At The ') : `The ${rest}`,
    )
    .replace(/(?<=\S )(At|Of|And|On|In|By)( The)?(?= )/g, (words) => words.toLowerCase())
    .replace(/\b(Tpc|Pga)\b/g, (letters) => letters.toUpperCase());
}

function figures(row: TableRow, suffix: string, least: number, most: number): { values: HoleFigures; sound: boolean } {
  const values = HOLES.map((hole) => decimal(row.cell(`hole${hole}${suffix}`), `a hole's ${suffix}`));
  const sound = values.every((value) => value === null || (Number.isInteger(value) && value >= least && value <= most));
  return { values: sound ? values : HOLES.map(() => null), sound };
}

/** A release is known by its latest change. The first had no such column, so it is the oldest. */
function releaseOf({ rows }: Table): string {
  const stamps = rows.flatMap((row) => row.cell('updatedat') ?? []);
  const times = stamps
    .filter((stamp) => /^\d{4}-\d\d-\d\d/.test(stamp))
    .flatMap((stamp) => new Date(stamp).toJSON() ?? []);
  if (times.length === 0 && stamps.length > 0) {
    throw new OperatorError(
      `updated_at must be like 2026-04-20T19:47:45, not ${stamps[0]}, to tell which release this is`,
    );
  }
  return times.reduce((latest, time) => (time > latest ? time : latest), '');
}

export function readOpenGolfApi(table: Table): FileContents {
  const releases = [releaseOf(table)];
  return readRows('OpenGolfAPI', table.rows, describeRow, (row, note) => {
    row.requireAligned();
    const id = shortText(row.cell('id'));
    if (!id) throw new BadRow('no id');
    const name = repairName(courseName(row.cell('name')));
    requireGolfCourse(name);
    const where = {
      ...position(row.cell('latitude'), row.cell('longitude')),
      country: countryCode(row.cell('country')),
    };
    const [pars, strokeIndex] = [figures(row, 'par', 3, 6), figures(row, 'hcp', 1, 18)];
    if (!pars.sound) note('a par outside 3 to 6, so its pars were left out');
    if (!strokeIndex.sound) note('a stroke index outside 1 to 18, so its stroke indexes were left out');
    // The `holes` column counts only the holes in this release, so the total par says how many there are.
    const totalPar = decimal(row.cell('par'), 'the par') || null;
    const hasBackNine = pars.values.slice(9).some(Boolean);
    return {
      key: `opengolfapi:${id.toLowerCase()}`,
      source: 'opengolfapi',
      name,
      town: shortText(row.cell('city')),
      region: shortText(row.cell('state')),
      ...where,
      holes: hasBackNine ? 18 : totalPar === null ? null : totalPar <= HIGHEST_NINE ? 9 : 18,
      cards: [
        {
          name: null,
          pars: pars.values,
          totalPar,
          strokeIndex: strokeIndex.values,
          yardages: [],
          rating: null,
          slope: null,
        },
      ],
      releases,
    };
  });
}
