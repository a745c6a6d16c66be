const LINES = {
  won: ['No arguments.', 'One for the scrapbook.', 'Expect to hear about it later.', 'Made to look easy.'],
  tied: ['No blood.', 'Nobody blinks.', 'All that effort for nothing.', 'Far too polite.'],
  big: ['Drinks are on the winner.', 'That one will sting.', 'Daylight robbery.'],
  backfired: ['Brave, at least.', 'It seemed a good idea on the tee.', 'The pack eats well.'],
};

/** A verdict with a remark after it. The hole picks the remark, so every phone shows the same one. */
export function withBanter(fact: string, mood: keyof typeof LINES, hole: number): string {
  const lines = LINES[mood];
  return `${fact}. ${lines[hole % lines.length]}`;
}
