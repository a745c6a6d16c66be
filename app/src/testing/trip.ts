import type { Trip, TripMember } from '@golf/core/schemas/trip';
import type { ItineraryItem } from '@golf/core/schemas/tripItinerary';
import type { TripResults } from '@golf/core/schemas/tripResults';
import { ana } from './user';

export const uuid = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
const DAY = '2099-05-01';

const members: TripMember[] = ['Ana', 'Ben', 'Cara', 'Dev'].map((name, at) => ({
  id: uuid(10 + at),
  userId: at === 0 ? ana.id : null,
  guestName: at === 0 ? null : name,
  name,
  role: at === 0 ? 'organiser' : 'member',
  status: 'joined',
  handicapIndex: 10 + at,
  foursome: at < 2 ? 1 : 2,
  team: null,
  adjustment: 0,
  adjustmentReason: '',
}));

function item(n: number, time: string, fields: Partial<ItineraryItem>): ItineraryItem {
  const drive = { driveMinutes: null, driveEstimated: true, lateMinutes: 0 };
  const rest = { placeName: null, lat: 56.3, lng: -2.8, notes: null, teeSheetId: null, roundId: null };
  const when = { day: DAY, time, startAt: `${DAY}T${time}:00Z` };
  return { id: uuid(n), tripId: uuid(1), type: 'meal', title: '', ...when, ...drive, ...rest, ...fields };
}

const groups = ['08:10', '08:20'].map((time, at) => ({
  id: uuid(30 + at),
  time,
  startAt: `${DAY}T${time}:00Z`,
  memberIds: members.slice(at * 2, at * 2 + 2).map(({ id }) => id),
  roundId: uuid(40 + at),
  status: 'draft' as const,
}));

/** A fictional trip that Ana organises: four players in two groups, a breakfast and a lunch. */
export const fifeWeek: Trip = {
  id: uuid(1),
  name: 'Fife Week',
  startDate: DAY,
  endDate: DAY,
  locationName: 'St Andrews',
  lat: 56.34,
  lng: -2.8,
  timeZone: 'UTC',
  visibility: 'private',
  organiserId: ana.id,
  organiserName: 'Ana',
  access: 'organiser',
  memberCount: 4,
  coverUrl: null,
  myMemberId: uuid(10),
  joinToken: null,
  cupTeamNames: null,
  uncountedDays: [],
  routingDown: false,
  members,
  items: [
    item(20, '06:30', { title: 'Breakfast', placeName: 'Harbour Hotel' }),
    item(21, '13:30', { title: 'Lunch', placeName: 'The Ship Inn', lat: 56.19, driveMinutes: 25 }),
  ],
  teeSheets: [
    {
      id: uuid(2),
      day: DAY,
      courseId: uuid(3),
      courseName: 'Harbour Links',
      teeSetId: uuid(4),
      memberTees: {},
      holes: 'all',
      firstTime: '08:10',
      intervalMinutes: 10,
      games: [],
      groups,
    },
  ],
  myTeeTimes: [
    {
      itemId: uuid(30),
      roundId: uuid(40),
      status: 'draft',
      day: DAY,
      time: '08:10',
      startAt: `${DAY}T08:10:00Z`,
      courseName: 'Harbour Links',
      lat: 56.34,
      lng: -2.8,
      partnerNames: ['Ben'],
      leave: { at: `${DAY}T07:20:00Z`, time: '07:20', from: 'Harbour Hotel', driveMinutes: 20, estimated: true },
    },
  ],
};

/** After nine holes each player is a stroke behind the one before. */
export const fifeWeekResults: TripResults = {
  days: [{ day: DAY, counted: true }],
  players: members.map((member, at) => {
    const figures = { holesPlayed: 9, gross: 38 + at, toPar: 2 + at, net: 33, netToPar: -3 };
    return { ...member, days: [{ day: DAY, roundIds: [], ...figures, pickedUp: false, withdrawn: false, open: true }] };
  }),
  cup: null,
  settlement: null,
};
