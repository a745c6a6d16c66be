import { z } from 'zod';
import { date, id, instant } from './common';
import { hole } from './score';

const mediaKind = z.enum(['photo', 'video']);
export type MediaKind = z.infer<typeof mediaKind>;

const CAMERA_TIME = 'Must be a local time such as 2027-05-01T08:10:00';

/** What the camera's clock showed, with no zone. It keeps a photo on its day wherever it is later sent from. */
const cameraTime = z.iso
  .datetime({ local: true, precision: 0, error: CAMERA_TIME })
  .regex(/^(19|20|21)[\d\-T:]+$/, CAMERA_TIME);

export const mediaItem = z.object({
  id,
  ownerId: id,
  ownerName: z.string(),
  roundId: id.nullable(),
  tripId: id.nullable().describe('The trip that it was added to, or that its round belongs to'),
  courseName: z.string().nullable().describe("The round's course"),
  hole: hole.nullable(),
  kind: mediaKind,
  status: z.literal('uploaded').describe('Pending and failed media exist only on the phone'),
  storageKey: z.string(),
  width: z.int(),
  height: z.int(),
  durationSec: z.number().nullable(),
  day: date.describe("The round's date, or else the day that it was taken"),
  cameraTime,
  createdAt: instant,
  url: z.string().describe('A signed address, good for one to two hours'),
  thumbnailUrl: z.string().nullable().describe('Signed likewise. Null for a video that came with no poster.'),
});
export type MediaItem = z.infer<typeof mediaItem>;

/** Forms send everything as text, and an empty field for one left out. */
function formField<Field extends z.ZodType>(
  field: Field,
  read: (text: string) => unknown = String,
): z.ZodType<z.output<Field> | undefined> {
  return z.preprocess((text) => (text === '' || text === undefined ? undefined : read(String(text))), field.optional());
}

/** The text fields of an upload. They come before its files. */
export const uploadFields = z.object({
  id,
  roundId: formField(id),
  tripId: formField(id),
  hole: formField(hole, Number),
  cameraTime: formField(cameraTime),
});
export type UploadFields = z.infer<typeof uploadFields>;

export const mediaMove = z.object({ hole: hole.nullable() });
