import type { TripResults } from '@golf/core/schemas/tripResults';
import { tripBoard } from '@golf/core/trips/boards';
import { stringify } from 'csv-stringify/sync';

/** One row a player, in the order of the gross board. */
export function resultsFile(results: TripResults): string {
  const { days, players, cup, settlement } = results;
  const net = tripBoard(results, 'net');
  const headings = [
    ...['Name', 'Team', 'Gross rank', 'Gross', 'Gross to par', 'Net rank', 'Net', 'Net to par'],
    ...['Holes played', 'Days missed', 'Picked up', 'Adjustment'],
    ...days.flatMap(({ day, counted }) =>
      ['gross', 'net'].map((metric) => `${day} ${metric}${counted ? '' : ' (not counted)'}`),
    ),
    ...['Team cup points', 'Side game points', 'Pays'],
  ];

  const rows = tripBoard(results, 'gross').map((gross) => {
    const { id, name, team } = gross;
    const netRow = net.find((row) => row.id === id);
    const scores = players.find((player) => player.id === id)?.days ?? [];
    const cupTeam = team === null ? undefined : cup?.teams[team];
    const payments = settlement?.payments.filter(({ from }) => from.id === id) ?? [];
    return [
      ...[name, cupTeam?.name, gross.rank, gross.total, gross.toPar, netRow?.rank, netRow?.total, netRow?.toPar],
      ...[gross.holesPlayed, gross.missedDays, gross.pickedUp ? 'Yes' : 'No', gross.adjustment],
      ...days
        .map(({ day }) => scores.find((score) => score.day === day))
        .flatMap((score) => [score?.gross, score?.net]),
      cupTeam?.points,
      settlement?.balances.find((balance) => balance.id === id)?.points,
      payments.map(({ to, points }) => `${points} to ${to.name}`).join(' and '),
    ];
  });

  return stringify([headings, ...rows], {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    // A name that starts with = or - must not run as a formula, and a score of -2 must stay a number.
    escape_formulas: true,
    cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
  });
}
