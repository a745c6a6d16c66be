import type { Page } from '@playwright/test';
import { expectAccessible, screenshot } from '.';

export const HOTEL = { type: 'lodging', title: 'Check in', placeName: 'Harbour Hotel', lat: 56.46, lng: -2.97 };
export const GUESTS = ['Cara Nkemelu-Featherstonehaugh', 'Dev Rao', 'Eli Stone', 'Fay Wu', 'Gus Berg', 'Hal Ito'];

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

/** Runs axe on the screen, and saves its picture where pictures are asked for. */
export async function look(page: Page, name: string) {
  await screenshot(page, `trip-${name}`);
  await expectAccessible(page);
}
