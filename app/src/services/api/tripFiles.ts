import type { Trip } from '@golf/core/schemas/trip';
import { shareFile } from '@/services/storage/shareFile';
import { api } from './client';

const FILES = {
  'calendar.ics': { ending: '.ics', mimeType: 'text/calendar' },
  'results.csv': { ending: ' results.csv', mimeType: 'text/csv' },
};

export async function exportTripFile({ id, name }: Trip, file: keyof typeof FILES): Promise<void> {
  const { ending, mimeType } = FILES[file];
  // As bytes, since decoding would drop the byte-order mark by which a spreadsheet knows UTF-8.
  const { data } = await api.get<ArrayBuffer>(`/trips/${id}/${file}`, { responseType: 'arraybuffer' });
  await shareFile({ name: name + ending, mimeType, content: new Uint8Array(data) });
}
