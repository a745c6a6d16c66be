import { z } from 'zod';
import { MAX_ADJUSTMENT, MAX_MEMBERS, MAX_NAME_LENGTH } from '../trips/limits';
import { isTimeZone } from '../trips/localTime';
import { date, handicapIndex, id, latitude, longitude, pageQuery, text, visibility, wholeNumber } from './common';
import { itineraryItem, myTeeTime, teeSheet } from './tripItinerary';

const details = z.object({
  name: text(1, 80),
  startDate: date,
  endDate: date,
  locationName: text(1, 200),
  lat: latitude,
  lng: longitude,
  timeZone: text(1, 64)
    .refine(isTimeZone, 'Must be a time zone such as Europe/London')
    .optional()
    .describe('Left out, it follows from lat and lng'),
  visibility: visibility.optional(),
});

export const tripInput = details.extend({ id });
export type TripInput = z.infer<typeof tripInput>;

export const tripChange = details
  .extend({
    organiserId: id.describe('Hands the trip to another member'),
    moveItems: z.boolean().describe('Moves the itinerary by as many days as startDate moves'),
  })
  .partial();
export type TripChange = z.infer<typeof tripChange>;

export const dayChange = z.object({ counted: z.boolean() });

export const cupTeam = z.literal([0, 1]);
export type CupTeam = z.infer<typeof cupTeam>;

export const tripMember = z.object({
  id,
  userId: id.nullable(),
  guestName: z.string().nullable(),
  name: z.string(),
  role: z.enum(['organiser', 'member']),
  status: z.enum(['invited', 'joined']),
  handicapIndex: z.number().nullable().describe('The trip index, fixed on joining'),
  foursome: z.int().nullable().describe("The number of the member's group in the next round, else in the last"),
  team: cupTeam.nullable(),
  adjustment: z.int().describe("Strokes added to the member's trip total"),
  adjustmentReason: z.string(),
});
export type TripMember = z.infer<typeof tripMember>;

const memberName = text(1, MAX_NAME_LENGTH);

export const memberInput = z
  .object({ id, userId: id.nullish(), guestName: memberName.nullish(), handicapIndex: handicapIndex.nullish() })
  .refine((member) => member.userId || member.guestName, {
    path: ['guestName'],
    error: 'A member needs a userId or a guestName',
  });
export type MemberInput = z.infer<typeof memberInput>;

export const rosterInput = z.object({
  members: z.array(memberInput).min(1).max(MAX_MEMBERS, `A trip holds at most ${MAX_MEMBERS} members`),
});

export const memberChange = z
  .object({
    guestName: memberName,
    handicapIndex: handicapIndex.nullable(),
    team: cupTeam.nullable(),
    adjustment: wholeNumber(-MAX_ADJUSTMENT, MAX_ADJUSTMENT),
    adjustmentReason: text(0, 120),
  })
  .partial();
export type MemberChange = z.infer<typeof memberChange>;

const team = z.object({ name: text(1, 30), memberIds: z.array(id).max(MAX_MEMBERS) });
export const cupInput = z.object({ teams: z.tuple([team, team]) });
export type CupInput = z.infer<typeof cupInput>;

export const tripSummary = z.object({
  id,
  name: z.string(),
  startDate: date,
  endDate: date,
  locationName: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  visibility,
  organiserId: id,
  organiserName: z.string(),
  access: z.enum(['organiser', 'member', 'invitee', 'outsider']).describe("The viewer's part in the trip"),
  memberCount: z.int(),
  coverUrl: z.string().nullable().describe('A signed thumbnail, for members'),
  myTeeTimes: z.array(myTeeTime).describe("The viewer's tee times whose rounds are not locked, earliest first"),
});
export type TripSummary = z.infer<typeof tripSummary>;

/** For an invitee or an outsider the lists are empty and the rest is null. */
export const trip = tripSummary.extend({
  myMemberId: id.nullable(),
  joinToken: z.string().nullable().describe('For the organiser, while a join link is open'),
  cupTeamNames: z.tuple([z.string(), z.string()]).nullable(),
  uncountedDays: z.array(date),
  members: z.array(tripMember),
  items: z.array(itineraryItem).describe('In itinerary order'),
  routingDown: z.boolean().describe('The routing service was slow or failed, so the drives are estimates'),
  teeSheets: z.array(teeSheet).describe('Earliest first'),
});
export type Trip = z.infer<typeof trip>;

export const tripFilter = pageQuery.extend({
  when: z.enum(['upcoming', 'past']).optional().describe('Upcoming trips, with those under way, come soonest first'),
  userId: id.optional().describe("Another user's trips, as far as the caller may see them"),
});
export type TripFilter = z.infer<typeof tripFilter>;

export const joinOffer = tripSummary
  .pick({ name: true, startDate: true, endDate: true, locationName: true, organiserName: true, memberCount: true })
  .extend({
    tripId: id,
    joined: z.boolean().describe('The caller is on the trip already'),
    guests: z.array(z.object({ id, name: z.string() })).describe('Places that the caller may claim'),
  });
export type JoinOffer = z.infer<typeof joinOffer>;

export const joinRequest = z.object({ guestId: id.optional().describe("Claims this guest's place and scores") });
export type JoinRequest = z.infer<typeof joinRequest>;

export const timeZoneQuery = z.object({
  q: text(0, 64).default(''),
  lat: z.coerce.number().pipe(latitude).optional(),
  lng: z.coerce.number().pipe(longitude).optional(),
});
