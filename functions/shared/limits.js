const MEGABYTE = 1_000_000;

/** Part occurrences in one model. */
export const MAX_PART_COUNT = 50_000;

/** Levels of sub-assemblies below the root. */
export const MAX_ASSEMBLY_DEPTH = 64;

/** Triangles that one model draws, counting every occurrence of a part. */
export const TRIANGLE_BUDGET = 1_000_000;

/** The coarsest simplification. Level 0 is the export's own detail. */
export const MAX_DETAIL_LEVEL = 16;

/** One mesh export. A larger batch is split; a larger part is refused. */
export const MAX_EXPORT_BYTES = 96 * MEGABYTE;

/** Part ids in one request, which must fit in the export's URL. */
export const MAX_REQUEST_PART_COUNT = 64;

/** The server's time for one studio. iOS drops a request that is silent for 60 s. */
export const STUDIO_DEADLINE_MS = 55_000;

/** One part's arrays. A larger part is simplified, even at level 0. */
export const MAX_PART_GEOMETRY_BYTES = 18 * MEGABYTE;

/** Encoded geometry in one response. Cloud Functions drops one above 32 MB. */
export const MAX_PACKAGE_BYTES = 20 * MEGABYTE;

/** Decal images in one response, after downscaling. */
export const MAX_RESPONSE_IMAGE_BYTES = 8 * MEGABYTE;

/** A decal image as the CAD system holds it. */
export const MAX_DECAL_IMAGE_BYTES = 8 * MEGABYTE;
export const MAX_SOURCE_IMAGE_SIDE_PIXELS = 4096;

/** A decal image on the phone, where expo-gl decodes it on the JavaScript thread. */
export const MAX_DECAL_SIDE_PIXELS = 1024;

/** Geometry of one model in the phone's memory. */
export const MAX_MODEL_GEOMETRY_BYTES = 80 * MEGABYTE;

/** Downloaded models on the phone's disk, for each user. */
export const MAX_CACHE_BYTES = 500 * MEGABYTE;

/** A space that lists this many views saves no further snapshot. */
export const MAX_VIEW_COUNT = 50;

/** How many node ids of a selection a session shares. firestore.rules repeats it. */
export const MAX_SHARED_SELECTION_LENGTH = 5000;
