import * as z from 'zod';
import {RECORD_DIRECTORY} from './cachePaths';

const SCHEMA_VERSION = 1;

const recordSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  recordId: z.int(),
  modelKey: z.string(),
  elementRef: z.looseObject({documentId: z.string()}),
  lastUsedAt: z.number(),
  isPartial: z.boolean().default(false),
  entries: z.array(
    z.object({
      path: z.string(),
      sizeBytes: z.number(),
      checksum: z.string(),
      tags: z.array(z.string()),
    }),
  ),
});

function getRecordPath({recordId}) {
  return `${RECORD_DIRECTORY}/${recordId}.json`;
}

// `readText` itself rejects on a damaged file that is not valid UTF-8.
async function readRecord(files, path) {
  try {
    return recordSchema.parse(JSON.parse(await files.readText(path)));
  } catch {
    return null;
  }
}

/** Each model has a file of its own, so a damaged one loses no other model. */
export async function readModelRecords(files) {
  const listing = await files.listFiles(RECORD_DIRECTORY);
  const records = await Promise.all(
    listing.map(async ({path}) => {
      const record = await readRecord(files, path);
      if (!record) {
        await files.removePath(path);
      }
      return record;
    }),
  );
  return records.filter(Boolean);
}

export function writeModelRecord(files, record) {
  const text = JSON.stringify({...record, schemaVersion: SCHEMA_VERSION});
  return files.writeText(getRecordPath(record), text);
}

export function removeModelRecord(files, record) {
  return files.removePath(getRecordPath(record));
}
