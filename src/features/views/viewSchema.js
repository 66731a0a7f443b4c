import {layoutEntrySchema} from 'dryfit-functions/shared/layoutSchema';
import {z} from 'zod';

import {measurementSchema} from '../inspection';
import {spaceNameSchema} from '../models';
import {sceneStateSchema} from '../snapshots';

export const viewNameSchema = spaceNameSchema.min(1, 'Enter a name.');

// A colour is the name of a theme token, such as 'error'.
const rowSchema = z.object({
  title: z.string(),
  detail: z.string().optional(),
  value: z.string(),
  color: z.string().optional(),
});

const viewModelSchema = layoutEntrySchema.omit({placement: true}).extend({
  scale: z.number(),
  partCount: z.number(),
  missingPartCount: z.number().optional(),
  partNames: z.record(z.string(), z.string()),
});

/**
 * A saved snapshot, with the fields of its SceneState. It never leaves the phone.
 *
 * @typedef {object} View
 * @property {string} id A UUID, which also names its picture files.
 * @property {string} name
 * @property {string[]} spaceIds The spaces that list it: its own, and those that the
 *   user opened from there by adding or removing a model.
 * @property {number} sequenceNumber Its rank in those lists.
 * @property {number} createdAt Epoch milliseconds.
 * @property {{width, height}} sizePixels Of its picture.
 * @property {object[]} models Each has `id`, `elementRef`, `viewState`, `scale`,
 *   `partCount`, the `missingPartCount` that its picture lacks, and the `partNames`,
 *   by id, of parts that the view refers to.
 * @property {Measurement[]} measurements Copies, drawn while the view is shown.
 * @property {{title, detail, value}[]} measurementRows As they read at `createdAt`.
 * @property {?{modelName, title, color, detail, rows}} fitResult Likewise; null unless
 *   Fit check was open.
 */
export const viewSchema = sceneStateSchema.extend({
  id: z.string(),
  name: viewNameSchema,
  spaceIds: z.array(z.string()),
  sequenceNumber: z.number(),
  createdAt: z.number(),
  sizePixels: z.object({width: z.number(), height: z.number()}),
  models: z.array(viewModelSchema),
  measurements: z.array(measurementSchema),
  measurementRows: z.array(rowSchema),
  fitResult: z
    .object({
      modelName: z.string(),
      title: z.string(),
      color: z.string().optional(),
      detail: z.string(),
      rows: z.array(rowSchema),
    })
    .nullable(),
});
