import { z } from 'zod';
import { id, pageQuery, text } from './common';

/** Where the viewer stands with another user. `sent` and `received` are requests that await an answer. */
const relation = z.enum(['self', 'none', 'sent', 'received', 'friends']);
export type Relation = z.infer<typeof relation>;

export const namedUser = z.object({ id, displayName: z.string() });
export type NamedUser = z.infer<typeof namedUser>;

/** A user as the viewer finds them. */
export const person = namedUser.extend({ country: z.string().nullable(), relation, friendshipId: id.nullable() });
export type Person = z.infer<typeof person>;

export const friend = person.extend({
  handicapIndex: z.number().nullable().describe('The index that they play off, which only friends are given'),
});
export type Friend = z.infer<typeof friend>;

export const MAX_NAME_QUERY = 80;
export const userSearch = pageQuery.extend({ q: text(0, MAX_NAME_QUERY).default('') });

export const friendRequest = z.object({ addresseeId: id });

const friendshipStatus = z.enum(['pending', 'accepted', 'declined']);
export type FriendshipStatus = z.infer<typeof friendshipStatus>;

export const friendship = z.object({ id, requesterId: id, addresseeId: id, status: friendshipStatus });
export type Friendship = z.infer<typeof friendship>;
