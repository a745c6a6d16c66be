/** Roughly how wide a letter of a column's name is. */
const LETTER_WIDTH = 8;

function initials(name: string): string {
  const words = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word]);
  const [first = [], last] = [words[0], words.length > 1 ? words.at(-1) : undefined];
  return last ? `${first[0]}${last[0]}`.toUpperCase() : first.slice(0, 2).join('');
}

/** The longest form of each name that fits its column and tells it from the others: whole, first name or initials. */
export function columnNames(names: string[], columnWidth: number): string[] {
  const firstNames = names.map((name) => name.split(/\s+/, 1)[0] ?? name);
  const fits = (text: string): boolean => [...text].length * LETTER_WIDTH <= columnWidth - 2;
  const short = names.map((name, seat) => {
    const first = firstNames[seat] ?? name;
    if (fits(name)) return name;
    return fits(first) && firstNames.filter((other) => other === first).length === 1 ? first : initials(name);
  });
  return short.map((text, seat) => {
    const alike = (other: string): boolean => other === text;
    return short.filter(alike).length > 1 ? `${text}${short.slice(0, seat + 1).filter(alike).length}` : text;
  });
}
