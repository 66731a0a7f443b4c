import {NO_MATES, createMateColumns} from './mateFormat.js';

/** Converts the `{header, arrays}` of a version 1 manifest to version 2. */
export function migrateManifest({header, arrays}) {
  return {
    header: {...header, areMatesKnown: false},
    arrays: {...arrays, ...createMateColumns(NO_MATES)},
  };
}
