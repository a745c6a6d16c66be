/** A figure for each hole, with null where the source lacks it. */
export type HoleFigures = (number | null)[];

/** A tee as a source gives it, gaps and all. */
export interface CardRecord {
  /** Null where the source has one card a course, and no tees. */
  name: string | null;
  pars: HoleFigures;
  totalPar: number | null;
  strokeIndex: HoleFigures;
  yardages: HoleFigures;
  rating: number | null;
  slope: number | null;
}

/** The sources, the most trusted for a course's name first. */
export const SOURCES = ['starter', 'opengolfapi', 'openstreetmap', 'file'] as const;
type Source = (typeof SOURCES)[number];

/** What one source says of one course. */
export interface CourseRecord {
  /** The source and its own id for the course, by which a repeated import knows it. */
  key: string;
  source: Source;
  name: string;
  town: string | null;
  region: string | null;
  country: string;
  lat: number | null;
  lng: number | null;
  holes: 9 | 18 | null;
  cards: CardRecord[];
  /** The releases of the source that list the course, oldest first. Empty for a source that has none. */
  releases: string[];
}

/** A row that was left out, or read only in part. */
export interface Note {
  /** Without the row's own values, so that notes of one kind can be counted. */
  reason: string;
  /** Such as "line 12: Harbour Links". */
  where: string;
  skipped: boolean;
}

export interface FileContents {
  format: string;
  records: CourseRecord[];
  notes: Note[];
}

/** Thrown for a row that cannot be used. The import reports it and goes on. */
export class BadRow extends Error {
  constructor(
    reason: string,
    readonly value?: string,
  ) {
    super(reason);
  }
}

/** Reads each row with `read`, which may `note` what it passed over. */
export function readRows<Row>(
  format: string,
  rows: Row[],
  describe: (row: Row, at: number) => string,
  read: (row: Row, note: (reason: string) => void) => CourseRecord,
): FileContents {
  const contents: FileContents = { format, records: [], notes: [] };
  rows.forEach((row, at) => {
    try {
      contents.records.push(
        read(row, (reason) => contents.notes.push({ reason, where: describe(row, at), skipped: false })),
      );
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
      const where = describe(row, at) + (error.value ? ` (${error.value.slice(0, 60)})` : '');
      contents.notes.push({ reason: error.message, where, skipped: true });
    }
  });
  return contents;
}
