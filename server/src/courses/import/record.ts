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
export type Source = (typeof SOURCES)[number];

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
