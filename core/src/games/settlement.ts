import type { Points } from './types';

export interface Payment {
  from: string;
  to: string;
  points: number;
}

/** Each player's points over several games. */
export function totalPoints(games: readonly { points: Points }[]): Points {
  const totals: Points = {};
  for (const game of games) {
    for (const [id, points] of Object.entries(game.points)) totals[id] = (totals[id] ?? 0) + points;
  }
  return totals;
}

/** Who pays whom. Each payment clears at least one player, so there are fewer payments than players. */
export function settle(points: Points): Payment[] {
  const accounts = Object.entries(points).map(([id, balance]) => ({ id, balance }));
  const payments: Payment[] = [];
  for (;;) {
    const owed = accounts.filter(({ balance }) => balance > 0).sort((a, b) => b.balance - a.balance);
    const owing = accounts.filter(({ balance }) => balance < 0).sort((a, b) => a.balance - b.balance);
    // A debt that equals a credit clears two players at once.
    const payer = owing.find((debt) => owed.some(({ balance }) => balance === -debt.balance)) ?? owing[0];
    const payee = owed.find(({ balance }) => -balance === payer?.balance) ?? owed[0];
    if (!payer || !payee) return payments.sort((a, b) => b.points - a.points);
    const amount = Math.min(-payer.balance, payee.balance);
    payer.balance += amount;
    payee.balance -= amount;
    payments.push({ from: payer.id, to: payee.id, points: amount });
  }
}
