/**
 * What each file says is stored as records, and the catalogue is worked out afresh from all the records there are.
 * That is why files can come in any order, together or apart, and as often as you like.
 */
import { sum } from '@golf/core/scoring/arithmetic';
import { counted } from '@golf/core/scoring/format';
import { getTableColumns, ne, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { Db } from '../../database/database';
import { OperatorError } from '../../operatorError';
import { gazetteer, type Gazetteer } from '../../places/gazetteer';
import { markCatalogueChanged } from '../catalogue';
import { addStarterCourses, catalogueId, starterRecords } from '../starter';
import { catalogueState, courseRecords, courses, GOLFER_SOURCE, teeSets, type CourseRow } from '../tables';
import { catalogueRowsOf, type TeeRow } from './catalogueRows';
import { groupDuplicates } from './duplicates';
import { readCourseFile } from './readFile';
import type { CourseRecord, Note } from './record';
import { mergeRecords, withdrawalTest } from './releases';

type Log = (line: string) => void;
type RecordRow = typeof courseRecords.$inferSelect;

const ROWS_A_STATEMENT = 1000;
/** A few rows are all listed, so that they can be mended. Of hundreds, some examples are enough. */
const MOST_LISTED = 50;
const EXAMPLES = 3;

function report(notes: Note[], log: Log): void {
  for (const reason of new Set(notes.map((note) => note.reason))) {
    const alike = notes.filter((note) => note.reason === reason);
    log(`  ${alike[0]!.skipped ? 'Skipped' : 'Kept'} ${counted(alike.length, 'row')}: ${reason}`);
    const shown = alike.length > MOST_LISTED ? alike.slice(0, EXAMPLES) : alike;
    shown.forEach(({ where }) => log(`    ${where}`));
    if (shown !== alike) log(`    and ${alike.length - EXAMPLES} more`);
  }
}

/** Writes the rows that are new or differ from what is stored, and says how many there were of each. */
async function save<Row extends object>(
  tx: Db,
  table: PgTable,
  key: PgColumn,
  stored: Map<string, Row>,
  rows: Map<string, Row>,
): Promise<string> {
  const differing = [...rows].filter(([id, row]) => !isDeepStrictEqual(stored.get(id), row));
  const set = Object.fromEntries(
    Object.keys(getTableColumns(table)).map((name): [string, SQL] => [
      name,
      sql`excluded.${sql.identifier(toSnakeCase(name))}`,
    ]),
  );
  for (let at = 0; at < differing.length; at += ROWS_A_STATEMENT) {
    const values = differing.slice(at, at + ROWS_A_STATEMENT).map(([, row]) => row);
    await tx.insert(table).values(values).onConflictDoUpdate({ target: key, set });
  }
  const added = differing.filter(([id]) => !stored.has(id)).length;
  return `${added} added, ${differing.length - added} updated`;
}

const byId = <Row extends { id: string }>(rows: Row[]): Map<string, Row> => new Map(rows.map((row) => [row.id, row]));

async function rebuildCatalogue(tx: Db, incoming: CourseRecord[], places: Gazetteer, log: Log): Promise<void> {
  await markCatalogueChanged(tx);
  const storedRecords = new Map((await tx.select().from(courseRecords)).map((row) => [row.key, row]));
  const storedCourses = byId(await tx.select().from(courses).where(ne(courses.source, GOLFER_SOURCE)));
  const storedTees = byId(await tx.select().from(teeSets).where(ne(teeSets.source, GOLFER_SOURCE)));

  const records = new Map([...storedRecords].map(([key, { record }]) => [key, record]));
  for (const record of incoming) records.set(record.key, mergeRecords(records.get(record.key) ?? record, record));
  const isWithdrawn = withdrawalTest([...records.values()]);
  const groups = groupDuplicates([...starterRecords(), ...records.values()]);

  const [newRecords, newCourses, newTees] = [
    new Map<string, RecordRow>(),
    new Map<string, CourseRow>(),
    [] as TeeRow[],
  ];
  const unusable: Note[] = [];
  const taken = new Set(starterRecords().map(({ key }) => catalogueId(key)));
  for (const group of groups) {
    // A course keeps the id that it has, since rounds and favourites name it.
    const earlier = group.flatMap(({ key }) => storedRecords.get(key)?.courseId ?? []).filter((id) => !taken.has(id));
    const fresh = catalogueId(group[0].key);
    const id =
      group[0].source === 'starter'
        ? fresh
        : (earlier.find((known) => storedCourses.has(known)) ?? (taken.has(fresh) ? randomUUID() : fresh));
    taken.add(id);
    const { course, tees, notes } = catalogueRowsOf(id, group, isWithdrawn, places);
    if (course.listed || storedCourses.has(id)) newCourses.set(id, course);
    newTees.push(...tees);
    for (const record of group)
      if (record.source !== 'starter') newRecords.set(record.key, { key: record.key, courseId: id, record });
    unusable.push(...notes);
  }
  // These turned out to be duplicates. They stay for whatever names them, but search no longer finds them.
  for (const [id, course] of storedCourses) if (!newCourses.has(id)) newCourses.set(id, { ...course, listed: false });

  const current = groups.map((group) => group.filter((record) => !isWithdrawn(record)).length).filter(Boolean);
  const withdrawn = [...records.values()].filter(isWithdrawn).length;
  log(
    `Merged ${counted(sum(current) - current.length, 'duplicate')}, and set aside ${counted(withdrawn, 'row')} that a later release withdrew`,
  );
  report(unusable, log);

  log('Saving…');
  await save(tx, courseRecords, courseRecords.key, storedRecords, newRecords);
  log(`  Courses: ${await save(tx, courses, courses.id, storedCourses, newCourses)}`);
  log(`  Tees: ${await save(tx, teeSets, teeSets.id, storedTees, byId(newTees))}`);
  await tx.update(catalogueState).set({ sources: [...new Set([...records.values()].map(({ source }) => source))] });
  log(
    `The catalogue has ${counted(current.length, 'course')}, ${new Set(newTees.map((tee) => tee.courseId)).size} of them with a card.`,
  );
}

/** Imports all of the files, or nothing if one cannot be read. */
export async function importCourses(db: Db, files: string[], log: Log): Promise<void> {
  const places = await gazetteer();
  let incoming: CourseRecord[] = [];
  for (const [at, file] of files.entries()) {
    log(`Reading ${basename(file)} (${at + 1} of ${files.length})…`);
    const { format, records, notes } = await readCourseFile(file, places);
    log(`  ${counted(records.length, 'row')} read as ${format}`);
    report(notes, log);
    if (records.length === 0) throw new OperatorError(`Nothing was imported: ${file} has no row that can be used`);
    incoming = incoming.concat(records);
  }
  log('Merging…');
  await addStarterCourses(db);
  await db.transaction((tx) => rebuildCatalogue(tx, incoming, places, log));
  // Without fresh statistics the planner would scan the whole catalogue for a few rows.
  await db.execute(sql`analyze ${courses}, ${teeSets}`);
}
