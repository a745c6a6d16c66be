import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** A path inside the package. This file and the bundle it goes into, dist/server, are both two folders down. */
export function packageFile(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}

export const { version } = JSON.parse(readFileSync(packageFile('package.json'), 'utf8')) as { version: string };
