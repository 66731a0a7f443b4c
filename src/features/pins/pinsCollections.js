import {placementSchema} from 'dryfit-functions/shared/layoutSchema';
import {z} from 'zod';

import {parseAnchorData} from './anchorData';
import {migratePin} from './migratePin';

const metadataSchema = z.object({
  documentId: z.string(),
  spaceId: z.string(),
  createdAt: z.number(),
});

const pinnedPlacementSchema = placementSchema.refine(
  ({scale, offset, pivotPoint}) => scale && offset && pivotPoint,
);

const pinSchema = metadataSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  anchorData: z.string().refine(parseAnchorData),
  placementsByModelId: z.record(z.string(), pinnedPlacementSchema),
});

const pendingWriteSchema = z.object({
  pinId: z.string(),
  metadata: metadataSchema.nullable(),
});

export const pinsCollections = [
  {
    field: 'pinsByDocumentId',
    schema: pinSchema,
    schemaVersion: 3,
    migrateRecord: migratePin,
  },
  {field: 'pendingWrites', schema: pendingWriteSchema},
];
