const MEGABYTE = 1_000_000;

/** Part occurrences in one model. */
export const MAX_PART_COUNT = 50_000;

/** Levels of sub-assemblies below the root. */
export const MAX_ASSEMBLY_DEPTH = 64;

/** Triangles that one model draws, counting every occurrence of a part. */
export const TRIANGLE_BUDGET = 1_000_000;

/** Triangles in the distinct parts of one model, before simplification. */
export const MAX_SOURCE_TRIANGLE_COUNT = 15_000_000;

/** The coarsest simplification. Level 0 is the export's own detail. */
export const MAX_DETAIL_LEVEL = 16;

/** One mesh export. A larger batch is split; a larger part is refused. */
export const MAX_EXPORT_BYTES = 96 * MEGABYTE;

/** Base64 size at which a response stops. Hermes parses 1 MB in about 7 ms. */
export const RESPONSE_TARGET_BYTES = 1.5 * MEGABYTE;

/** Base64 size of one part's geometry, or of a response of decals. */
export const MAX_PACKAGE_BYTES = 24 * MEGABYTE;

/** Parts in one geometry package, which the phone reads in one task. */
export const MAX_PACKAGE_PART_COUNT = 500;

export const MAX_DECAL_IMAGE_BYTES = 8 * MEGABYTE;

/** A larger texture exceeds MAX_TEXTURE_SIZE on some phones. */
export const MAX_DECAL_SIDE_PIXELS = 4096;

/** Geometry of one model in the phone's memory. */
export const MAX_MODEL_GEOMETRY_BYTES = 80 * MEGABYTE;

/** Downloaded models on the phone's disk, for each user. */
export const MAX_CACHE_BYTES = 500 * MEGABYTE;
