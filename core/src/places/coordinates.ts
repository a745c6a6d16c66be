/** A position, or why text that looks like one is not. Both are null for ordinary text. */
export interface ReadCoordinates {
  point: { lat: number; lng: number } | null;
  problem: string | null;
}

const NOT_COORDINATES: ReadCoordinates = { point: null, problem: null };
const refused = (problem: string): ReadCoordinates => ({ point: null, problem });

function checked(lat: number, lng: number): ReadCoordinates {
  if (Math.abs(lat) > 90) return refused('The latitude comes first, and runs from −90 to 90');
  if (Math.abs(lng) > 180) return refused('The longitude runs from −180 to 180');
  return { point: { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) }, problem: null };
}

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
/** A link can hold both a pin and the centre of the view, so pins come first. */
const LINK_FORMS = [
  `!3d${DEGREES}!4d${DEGREES}`,
  `mlat=${DEGREES}&mlon=${DEGREES}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${DEGREES},[ +]*${DEGREES}`,
  `(?:[?&]ll=|/(?:place|search)/|/@|geo:)${DEGREES},[ +]*${DEGREES}`,
  `#map=[\\d.]+/${DEGREES}/${DEGREES}`,
].map((form) => new RegExp(form));

function fromLink(link: string): ReadCoordinates {
  const plain = link.replace(/%2c/gi, ',').replace(/%20/g, ' ');
  const found = LINK_FORMS.map((form) => form.exec(plain)).find(Boolean);
  if (found) return checked(Number(found[1]), Number(found[2]));
  return refused('That link holds no coordinates. Open it, press on the place and copy its numbers.');
}

const FIGURE = String.raw`\d{1,3}(?:\.\d+)?`;
/** Degrees, then minutes and seconds if there are any. */
const ANGLE = `([-+]?) ?(${FIGURE})(?:[° ]+(${FIGURE})(?:[' ]+(${FIGURE}))?)?[°'" ]*`;
/** With no compass letters, only the marks tell minutes from the next angle. */
const MARKED_ANGLE = `([-+]?) ?(${FIGURE})(?: ?°(?: ?(${FIGURE})'(?: ?(${FIGURE})")?)?)?`;
const BETWEEN = '[,;/ ]';
const LETTERS_AFTER = new RegExp(`^${ANGLE}([NSEW])${BETWEEN}*${ANGLE}([NSEW])$`);
const LETTERS_BEFORE = new RegExp(`^([NSEW]) ?${ANGLE}${BETWEEN}*([NSEW]) ?${ANGLE}$`);
const SIGNED = new RegExp(`^${MARKED_ANGLE}${BETWEEN}+${MARKED_ANGLE}$`);

type AngleParts = (string | undefined)[];

function degreesOf([sign, degrees, minutes = '0', seconds = '0']: AngleParts, letter = ''): number {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return NaN;
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign === '-' || /[SW]/.test(letter) ? -size : size;
}

function anglesIn(text: string): [lat: number, lng: number] | null {
  const signed = SIGNED.exec(text);
  if (signed) return [degreesOf(signed.slice(1, 5)), degreesOf(signed.slice(5))];

  const parts = (LETTERS_AFTER.exec(text) ?? LETTERS_BEFORE.exec(text))?.slice(1);
  if (!parts) return null;
  const isLetter = (part: string | undefined): boolean => /[NSEW]/.test(part ?? '');
  const [first = '', second = ''] = parts.filter(isLetter);
  const figures = parts.filter((part) => !isLetter(part));
  const angles: [number, number] = [degreesOf(figures.slice(0, 4), first), degreesOf(figures.slice(4), second)];
  if (/[NS]/.test(first) === /[NS]/.test(second)) return null;
  return /[NS]/.test(first) ? angles : [angles[1], angles[0]];
}

/**
 * Reads a position as people paste it: decimal degrees with points or commas, compass letters, degrees and minutes,
 * or a map's link. Two whole numbers are more likely part of an address, unless `allowWhole`.
 */
export function readCoordinates(pasted: string, { allowWhole = false } = {}): ReadCoordinates {
  if (/https?:\/\/|^\s*geo:/i.test(pasted)) return fromLink(pasted);
  if (pasted.length > 100) return NOT_COORDINATES;
  let text = pasted
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/^\W*LAT(?:ITUDE)?[:= ]*(.*?)(?:LNG|LON(?:G|GITUDE)?)[:= ]*/s, '$1')
    .replace(/[()[\]\s]+/g, ' ')
    .trim();
  const hasDecimalCommas = !text.includes('.') && text.match(/\d,\d+/g)?.length === 2;
  if (hasDecimalCommas) text = text.replace(/(\d),(\d+)/g, '$1.$2');
  if (!allowWhole && !/[.°]/.test(text)) return NOT_COORDINATES;

  const angles = anglesIn(text);
  if (!angles) return NOT_COORDINATES;
  return angles.some(Number.isNaN) ? refused('Minutes and seconds run from 0 to 59') : checked(...angles);
}

export function formatCoordinates({ lat, lng }: { lat: number; lng: number }): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}
