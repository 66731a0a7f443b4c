import {setTimeout as sleep} from 'node:timers/promises';
import {sumBy} from 'es-toolkit';
import {z} from 'zod';
import {parseInput} from '../HttpError.js';

const durationSchema = z.number().nonnegative().default(0);

const latencySchema = z.strictObject({
  callMs: durationSchema,
  exportMs: durationSchema,
  exportMsPerTriangle: durationSchema,
});

export function parseLatency(options) {
  return parseInput(latencySchema, options ?? {});
}

/** Returns how long the download behind an export's redirect takes for `parts`. */
export async function computeExportDurationMs(latency, parts) {
  const {exportMs, exportMsPerTriangle} = latency;
  if (exportMsPerTriangle === 0) {
    return exportMs;
  }
  const meshes = await Promise.all(parts.map(({shape}) => shape.loadMesh()));
  const triangleCount = sumBy(
    meshes.flatMap(({faces}) => faces),
    ({indices, positions}) => (indices?.length ?? positions.length / 3) / 3,
  );
  return exportMs + exportMsPerTriangle * triangleCount;
}

/**
 * Resolves when `performance.now()` reaches `deadlineMs`, so that the stand-in's
 * own work counts towards a latency instead of adding to it.
 */
export async function sleepUntil(deadlineMs) {
  const remainingMs = deadlineMs - performance.now();
  if (remainingMs > 0) {
    await sleep(remainingMs, undefined, {ref: false});
  }
}
