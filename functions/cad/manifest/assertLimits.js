import {AppError} from '../../shared/AppError.js';
import {MAX_ASSEMBLY_DEPTH, MAX_PART_COUNT} from '../../shared/limits.js';

export function assertPartCount(partCount) {
  if (partCount > MAX_PART_COUNT) {
    throw new AppError(
      'model/too-large',
      `The model has more than ${MAX_PART_COUNT} parts.`,
    );
  }
}

export function assertAssemblyDepth(depth) {
  if (depth > MAX_ASSEMBLY_DEPTH) {
    throw new AppError(
      'model/too-large',
      `Sub-assemblies are nested more than ${MAX_ASSEMBLY_DEPTH} levels deep.`,
    );
  }
}
