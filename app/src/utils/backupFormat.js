// The backup archive's layout and bounds. docs/data-formats.md describes it.
import { photoNamesOf, RECORD_TYPES } from './recordFormat.js';

/** The layout's number. The records inside have a format number of their own. */
export const ARCHIVE_FORMAT = 1;

export const ROOT = 'flipwren-backup/';
export const MANIFEST = `${ROOT}manifest.json`;
export const partPath = (type, number) => `${ROOT}records/${type}-${number}.json`;
export const photoPath = (name) => `${ROOT}photos/${name}`;

export const MOST_RECORD_BYTES = 512 * 1024 * 1024;
// A full part and then the largest record that storage takes, at three bytes a character.
export const MOST_PART_BYTES = 3 * 1024 * 1024;
export const LONGEST_NAME = 128;
const CHARACTERS_PER_PART = 250_000;

/** The photo files that a list of records of each type needs, each named once. */
export const photosNeededBy = (lists) => [
  ...new Set(
    RECORD_TYPES.flatMap((type) => (lists[type] ?? []).flatMap((record) => photoNamesOf(type, record))),
  ),
];

/** Yields `{ json, count }`: the records as JSON arrays of a size that is quick to write and to read back. */
export function* partsOf(records) {
  let lines = [];
  let characters = 0;
  for (const [index, record] of records.entries()) {
    const line = JSON.stringify(record);
    lines.push(line);
    characters += line.length;
    if (characters >= CHARACTERS_PER_PART || index === records.length - 1) {
      yield { json: `[${lines.join(',\n')}]`, count: lines.length };
      [lines, characters] = [[], 0];
    }
  }
}
