import {
  befriend,
  cardOverPar,
  cell,
  expect,
  expectAccessible,
  PARS,
  playRound,
  score,
  screenshot,
  startRound,
  test,
} from './support';
import { scorecard } from './support/scorecard';

const LONG_NAMES = [
  'Bartholomew Featherstonehaugh',
  'Christabel Montgomery-Smythe',
  'Dimitrios Papadopoulos',
  'Evangelina Rodríguez García',
  'Fitzwilliam Abernathy',
  'Guinevere Oyelaran-Whitfield',
  'Hieronymus van der Westhuizen',
  'Isabella Vanderbilt',
  'Isadora Villanueva',
];

async function open(golfer, round) {
  await golfer.page.goto(`/round/${round.id}`);
  return scorecard(golfer.page);
}

test('one tap a score moves through the players, and the other phone follows', async ({ golfer }) => {
  const [ana, ben] = [await golfer('Ana'), await golfer('Ben')];
  await befriend(ana, ben);
  const seats = [
    { userId: ana.id, handicapIndex: 9 },
    { userId: ben.id, handicapIndex: 22 },
    { guestName: 'Cara', handicapIndex: -2 },
    'Dev',
  ];
  const earlier = await playRound(ana, [ana], [cardOverPar(9)]);
  const round = await startRound(ana, seats, {
    courseId: earlier.courseId,
    teeSetId: earlier.teeSetId,
    games: (ids) => [
      { type: 'skins', config: { carryover: true } },
      { type: 'match', config: { playerIds: ids.slice(0, 2), useNet: true } },
    ],
  });
  const [host, player] = [await open(ana, round), await open(ben, round)];

  await host.key('Putts').click();
  await host.key('2 putts').click();
  await host.enter(4, 4, 5, 6, 3, 4, 4, 11, 3, 5, 1);
  await host.key('Picked up').click();
  await expect(player.cell('Dev', 2, 11)).toBeVisible();
  await expect(player.cell('Dev', 3, 'picked up')).toBeVisible();
  await expect(player.total('Ana', 10)).toBeVisible();
  await expect(ben.page.getByRole('group', { name: 'Side games' })).toContainText('Ana 2');
  await expect(host.status('Saved')).toBeVisible();
  // Her best here, the score, a handicap stroke and the putts.
  await expect(host.cell('Ana', 1)).toHaveText('54•2p');
  await screenshot(ana.page, 'scorecard');
  await expectAccessible(ana.page);

  await player.cell('Ana', 3).click();
  await expect(player.key(4)).toBeDisabled();
  await player.cell('Ben', 4).click();
  await player.key('One stroke more').click();
  await player.key('One stroke more').click();
  await expect(host.cell('Ben', 4, 6)).toBeVisible();

  await ana.page.getByRole('button', { name: 'Show net scores' }).click();
  await expect(host.cell('Ben', 4, 'net 4')).toBeVisible();
  await host.key('Close the pad').click();
  for (const hole of [1, 18]) await expect(host.cell('Ana', hole)).toBeInViewport({ ratio: 1 });
  await screenshot(ana.page, 'scorecard-closed');
});

test('ten long names fit with five games running, and no fast tap is dropped on a slow phone', async ({ golfer }) => {
  const ana = await golfer('Anastasia Wolfeschlegelstein');
  const seats = [{ userId: ana.id }, ...LONG_NAMES.map((guestName) => ({ guestName }))].map((seat, at) => ({
    ...seat,
    handicapIndex: at * 4,
  }));
  const games = ([a, b, c, d, e, f]) => [
    { type: 'skins', config: { carryover: true, useNet: true } },
    { type: 'nassau', config: { playerIds: [a, b] } },
    {
      type: 'match',
      config: {
        teams: [
          [c, d],
          [e, f],
        ],
      },
    },
    {
      type: 'best_ball',
      config: {
        teams: [
          [a, b],
          [c, d],
          [e, f],
        ],
      },
    },
    { type: 'wolf', config: { wolfOrder: [a, b, c, d] } },
  ];
  const round = await startRound(ana, seats, { games });
  await score(
    ana,
    round,
    seats.map((_, at) => cardOverPar(at * 5).slice(0, 11)),
  );
  const card = await open(ana, round);
  await expect(card.pad).toContainText('hole 12');
  await screenshot(ana.page, 'scorecard-ten');
  await expect(card.cell('Isadora Villanueva', 12)).toBeInViewport({ ratio: 1 });
  expect(await ana.page.evaluate(() => document.documentElement.scrollWidth)).toBe(390);

  const devtools = await ana.context.newCDPSession(ana.page);
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  const taps = [];
  for (const box of await Promise.all([4, 5, 6, 7].map((strokes) => card.key(strokes).boundingBox()))) {
    const touchPoints = [{ x: box.x + box.width / 2, y: box.y + box.height / 2 }];
    taps.push(devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints }));
    taps.push(devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }));
    await ana.page.waitForTimeout(50);
  }
  await Promise.all(taps);
  for (const [seat, strokes] of [4, 5, 6, 7].entries())
    await expect(card.cell(round.players[seat].name, 12, strokes)).toBeVisible();
});

test('two thumbs that overlap enter two scores, and a finger that slides off a key enters none', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const card = await open(ana, await startRound(ana, [ana, 'Ben', 'Cara']));
  const devtools = await ana.context.newCDPSession(ana.page);
  const touch = (type, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  async function on(strokes, id) {
    const { x, y } = await card.key(strokes).boundingBox();
    return { id, x: x + 20, y: y + 20 };
  }
  const [left, right] = [await on(2, 1), await on(6, 2)];

  await touch('touchStart', left);
  await touch('touchStart', left, right);
  await touch('touchEnd', left);
  await touch('touchEnd');
  await touch('touchStart', left);
  await touch('touchMove', { ...left, x: left.x + 60 });
  await touch('touchEnd');
  await card.key(7).tap();
  for (const [name, strokes] of Object.entries({ Ana: 2, Ben: 6, Cara: 7 }))
    await expect(card.cell(name, 1, strokes)).toBeVisible();
  await expect(card.cell('Ana', 2, 'no score')).toBeVisible();
});

test('a reload and a correction both come back to the next empty cell', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const round = await startRound(ana, [ana, 'Ben', 'Cara', 'Dev'], { games: () => [{ type: 'skins' }] });
  await score(ana, round, Array(4).fill(PARS.slice(0, 11)));
  const card = await open(ana, round);
  await card.enter(3, 3);
  await ana.page.reload();
  await expect(card.pad).toContainText('Cara · hole 12');

  await card.cell('Ben', 4).click();
  await card.enter(4);
  await expect(card.cell('Ben', 4, 4)).toBeAttached();
  await expect(card.pad).toContainText('Cara · hole 12');
  await expect(ana.page.getByRole('group', { name: 'Side games' })).toContainText('Ben 1');
});

test('a keyboard enters scores', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const card = await open(ana, await startRound(ana, [ana, 'Ben']));
  await expect(card.pad).toBeVisible();
  await ana.page.keyboard.type('402x');
  for (const key of ['ArrowUp', '-', 'ArrowDown']) await ana.page.keyboard.press(key);
  await card.key(6).press('Enter');
  await card.key(7).press('Space');
  for (const [player, hole, strokes] of [
    ['Ana', 1, 4],
    ['Ben', 1, 11],
    ['Ana', 2, 'picked up'],
    ['Ben', 2, 6],
    ['Ana', 3, 7],
  ]) {
    await expect(card.cell(player, hole, strokes)).toBeVisible();
  }
});

test('the smallest phone still shows the last hole above an open pad, a game and a wolf', async ({ golfer }) => {
  const ana = await golfer('Ana');
  await ana.page.setViewportSize({ width: 320, height: 568 });
  const games = (wolfOrder) => [{ type: 'wolf', config: { wolfOrder } }];
  const card = await open(ana, await startRound(ana, [ana, 'Ben', 'Cara', 'Dev'], { games }));
  await card.enter(...Array(12).fill(4));
  await expect(ana.page.getByRole('button', { name: 'Lone wolf' })).toBeVisible();
  for (const hole of [3, 4]) await expect(card.cell('Ana', hole)).toBeInViewport({ ratio: 0.9 });
  expect((await card.key(9).boundingBox()).height).toBeGreaterThanOrEqual(44);
});

test("a player sees who changed their score, and the cell's history", async ({ golfer }) => {
  const [ana, ben] = [await golfer('Ana'), await golfer('Ben')];
  await befriend(ana, ben);
  const round = await startRound(ana, [ana, ben]);
  const card = await open(ben, round);
  await card.enter(4);
  await expect.poll(async () => (await ana.get(`/rounds/${round.id}`)).scores).toHaveLength(1);
  await expect(card.status('Saved')).toBeVisible();
  await ana.put(`/rounds/${round.id}/scores`, { cells: [cell(round.players[1].id, 1, 6)] });
  await expect(ben.page.getByText("Ana changed Ben's hole 1 from 4 to 6")).toBeVisible();
  await screenshot(ben.page, 'scorecard-override');
  await card.cell('Ben', 1).click();
  await card.key('Who changed this score').click();
  await expect(ben.page.getByRole('dialog')).toContainText(/Ana: 6.*Ben: 4/);
  await screenshot(ben.page, 'scorecard-history');
});

test('the lock moves every phone to the recap, and leaves the card with its steppers disabled', async ({ golfer }) => {
  const [ana, ben] = [await golfer('Ana'), await golfer('Ben')];
  await befriend(ana, ben);
  const round = await startRound(ana, [ana, ben]);
  await score(ana, round, [PARS, PARS.slice(0, 15)]);
  const [host, player] = [await open(ana, round), await open(ben, round)];

  await host.openLockDialog();
  await expect(ana.page.getByRole('dialog')).toContainText('No score on holes 16–18');
  await screenshot(ana.page, 'lock-dialog');
  await expectAccessible(ana.page);
  await player.enter(3, 4, 5);
  await ana.page.getByRole('dialog').getByRole('button', { name: 'Lock round' }).click();
  for (const { page } of [ana, ben]) await expect(page).toHaveURL(`/round/${round.id}/recap`);

  await open(ana, round);
  await host.cell('Ana', 1, 4).click();
  for (const name of ['One stroke more', 'One stroke fewer', '5', 'Clear']) await expect(host.key(name)).toBeDisabled();
  await screenshot(ana.page, 'scorecard-locked');
});
