import { randomUUID } from 'node:crypto';
import type { Golfer } from './golfer';

export const ST_ANDREWS = { locationName: 'St Andrews', lat: 56.34, lng: -2.8 };
export const DAYS = ['2099-05-01', '2099-05-02', '2099-05-03'];

/** A trip that each of `members` has joined by its link. A string is a guest's name. */
export async function startTrip(organiser: Golfer, members: (Golfer | string)[] = [], details = {}) {
  const id: string = randomUUID();
  const path = `/trips/${id}`;
  await organiser.post('/trips', {
    id,
    name: 'Fife Week',
    startDate: DAYS[0],
    endDate: DAYS[2],
    ...ST_ANDREWS,
    ...details,
  });
  const { joinToken } = await organiser.post(`${path}/join-link`);
  for (const member of members) {
    if (typeof member === 'string') await organiser.post(`${path}/members`, { id: randomUUID(), guestName: member });
    else await member.post(`/trip-links/${joinToken}`);
  }
  const trip = await organiser.get(path);
  const ids: Record<string, string> = Object.fromEntries(trip.members.map((member) => [member.name, member.id]));
  return { id, path, joinToken: joinToken as string, ids, organiser };
}

type TestTrip = Awaited<ReturnType<typeof startTrip>>;

/** A tee sheet that can be saved again with other groups, which are lists of names. */
export function teeSheetOn(trip: TestTrip, course: { courseId: string; teeSetId: string }, fields = {}) {
  const id = randomUUID();
  const groupIds: string[] = [];
  const path = `${trip.path}/tee-sheets/${id}`;
  const body = (groups: string[][], changes = {}) => ({
    day: DAYS[0],
    firstTime: '08:10',
    ...course,
    ...fields,
    groups: groups.map((names, at) => ({
      id: (groupIds[at] ??= randomUUID()),
      memberIds: names.map((name) => trip.ids[name]),
    })),
    ...changes,
  });

  /** Gives the round of each group that has one. */
  async function save(groups: string[][], changes = {}) {
    const { teeSheets } = await trip.organiser.put(path, body(groups, changes));
    const roundIds = teeSheets.find((sheet) => sheet.id === id).groups.flatMap(({ roundId }) => roundId ?? []);
    return Promise.all(roundIds.map((roundId) => trip.organiser.get(`/rounds/${roundId}`)));
  }
  return { id, path, body, save };
}

export function addItem({ organiser, path }: TestTrip, fields = {}, id: string = randomUUID()) {
  return organiser.put(`${path}/items/${id}`, { day: DAYS[0], time: '12:00', type: 'meal', title: 'Lunch', ...fields });
}

export const namesIn = (rows: { name: string }[]) => rows.map(({ name }) => name);
