// A day is `YYYY-MM-DD` with no zone. Formatters are built once, as building one costs more than a whole list row.
function formatter(options: Intl.DateTimeFormatOptions): () => Intl.DateTimeFormat {
  let format: Intl.DateTimeFormat | undefined;
  return () => (format ??= new Intl.DateTimeFormat(undefined, options));
}

const weekdayAndYear = formatter({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
});
const weekday = formatter({ weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' });
const dayAndYear = formatter({ day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' });
const dayOnly = formatter({ day: 'numeric', month: 'short', timeZone: 'UTC' });
const clock = formatter({ hour: 'numeric', minute: '2-digit' });

const twoDigits = (value: number): string => String(value).padStart(2, '0');
const atUtcMidnight = (day: string): Date => new Date(`${day}T00:00:00Z`);

/** The day that an instant falls on where the device is. */
export function localDay(instant: Date): string {
  return `${instant.getFullYear()}-${twoDigits(instant.getMonth() + 1)}-${twoDigits(instant.getDate())}`;
}

/** `HH:mm` where the device is. */
export function localTime(instant: Date): string {
  return `${twoDigits(instant.getHours())}:${twoDigits(instant.getMinutes())}`;
}

export function today(): string {
  return localDay(new Date());
}

/** "Sat 1 May", with the year where it is not this one. */
export function formatDay(day: string): string {
  const format = day.startsWith(today().slice(0, 4)) ? weekday : weekdayAndYear;
  return format().format(atUtcMidnight(day));
}

/** "1 May – 4 May 2027". */
export function formatDayRange(first: string, last: string): string {
  const end = dayAndYear().format(atUtcMidnight(last));
  if (first === last) return end;
  const format = first.slice(0, 4) === last.slice(0, 4) ? dayOnly : dayAndYear;
  return `${format().format(atUtcMidnight(first))} – ${end}`;
}

/** The device's time of day, led by the day where that is not today. */
export function formatInstant(instant: string): string {
  const date = new Date(instant);
  const day = localDay(date);
  return day === today() ? clock().format(date) : `${formatDay(day)}, ${clock().format(date)}`;
}

/** "42:07", or "1:02:07" from an hour on. */
export function formatDuration(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`;
}
