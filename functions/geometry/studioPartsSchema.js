import {z} from 'zod';
import {cadPartIdSchema, studioSchema} from '../shared/cadSchemas.js';
import {MAX_PART_COUNT} from '../shared/limits.js';

/**
 * Returns the schema of a list of manifest studios, each with the `partIds` to
 * read. `columnSchemas` adds arrays that hold one value for each part id.
 */
export function createStudioPartsSchema(columnSchemas) {
  const columns = Object.entries(columnSchemas);
  const studioPartsSchema = studioSchema
    .extend({
      studioKey: z.string().regex(/^[0-9a-f]{1,64}$/),
      isStandardContent: z.boolean().default(false),
      partIds: z.array(cadPartIdSchema).min(1),
      ...Object.fromEntries(
        columns.map(([name, schema]) => [name, z.array(schema)]),
      ),
    })
    .refine(
      studio =>
        columns.every(
          ([name]) => studio[name].length === studio.partIds.length,
        ),
      'Each column must have the length of partIds.',
    );
  return z
    .array(studioPartsSchema)
    .min(1)
    .refine(
      studios =>
        studios.flatMap(studio => studio.partIds).length <= MAX_PART_COUNT,
      `studios must list at most ${MAX_PART_COUNT} parts.`,
    );
}
