const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const mdi = require('@mdi/js');

/** The icons that Paper's own components draw. */
const PAPER_ICONS = [
  ...['arrow-left', 'check', 'chevron-down', 'chevron-right', 'chevron-up', 'close', 'magnify', 'menu-down', 'minus'],
  ...['checkbox-blank-outline', 'checkbox-marked', 'minus-box'],
];

function pathOf(name) {
  return mdi[`mdi-${name}`.replace(/-(.)/g, (_, letter) => letter.toUpperCase())];
}

/** Every quoted word in the app's source. Some are not meant as icons, which costs a few bytes and breaks nothing. */
function quotedWords() {
  const source = path.join(__dirname, 'src');
  return readdirSync(source, { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) => readFileSync(path.join(source, file), 'utf8').match(/(?<=['"])[a-z][a-z0-9-]+(?=['"])/g) ?? []);
}

function everyName() {
  return Object.keys(mdi).map((key) => key.replace(/[A-Z]|\d+/g, (part) => `-${part.toLowerCase()}`).slice(4));
}

/**
 * Material Design icons as `{name: SVG path}`. The whole set weighs 800 KB gzipped, so a release holds only those that
 * the source names. Development holds them all, so that a new one needs no restart.
 */
function iconPaths(release) {
  const names = [...PAPER_ICONS, ...quotedWords(), ...(release ? [] : everyName())].sort();
  return Object.fromEntries(names.filter(pathOf).map((name) => [name, pathOf(name)]));
}

/** Writes the file that `import 'icon-paths'` stands for, and returns where it is. */
function writeIconPaths(release) {
  const file = path.join(__dirname, '.expo', release ? 'iconsInUse.json' : 'icons.json');
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(iconPaths(release)));
  return file;
}

module.exports = { iconPaths, writeIconPaths };
