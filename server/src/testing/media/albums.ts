import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import type { Golfer } from '../golfer';
import type { TestServer } from '../server';
import { mediaStorage } from '../../media/store';

/** A trip that the organiser's friends have joined. */
export async function tripWith(organiser: Golfer, friends: Golfer[] = []) {
  const place = { locationName: 'St Andrews', lat: 56.34, lng: -2.8 };
  const days = { startDate: '2026-06-01', endDate: '2026-06-04' };
  const trip = await organiser.post('/trips', { id: randomUUID(), name: 'Fife', ...place, ...days });
  for (const friend of friends) {
    await organiser.post(`/trips/${trip.id}/members`, { id: randomUUID(), userId: friend.id });
    await friend.post(`/trips/${trip.id}/accept`);
  }
  return trip;
}

/** Every file that the server holds, stored or still arriving. */
export async function filesOn(server: TestServer) {
  const { store, incomingFolder } = await mediaStorage(server.app.config);
  const names = await readdir(incomingFolder, { recursive: true });
  for await (const key of store.list()) names.push(key);
  return names.sort();
}

export async function download(server: TestServer, path: string, headers: Record<string, string> = {}) {
  const response = await fetch(server.url + path, { headers });
  return { status: response.status, headers: response.headers, bytes: Buffer.from(await response.arrayBuffer()) };
}
