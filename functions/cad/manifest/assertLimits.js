import {AppError} from '../../shared/AppError.js';
import {MAX_ASSEMBLY_DEPTH, MAX_PART_COUNT} from '../../shared/limits.js';

/** Throws `model/too-large` if `partCount` exceeds MAX_PART_COUNT. */
export function assertPartCount(partCount) {
  if (partCount > MAX_PART_COUNT) {
    throw new AppError(
      'model/too-large',
      `partCount ${partCount} exceeds ${MAX_PART_COUNT}.`,
    );
  }
}

/** Throws `model/too-large` if `depth` exceeds MAX_ASSEMBLY_DEPTH. */
export function assertAssemblyDepth(depth) {
  if (depth > MAX_ASSEMBLY_DEPTH) {
    throw new AppError(
      'model/too-large',
      `Assembly depth ${depth} exceeds ${MAX_ASSEMBLY_DEPTH}.`,
    );
  }
}
