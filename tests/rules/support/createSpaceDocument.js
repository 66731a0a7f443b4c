import {LAYOUT_SCHEMA_VERSION} from '../../../functions/shared/layoutSchema.js';
import {createLayoutEntry} from './createLayoutEntry.js';

/** Returns a `spaces` document of the user `owner`, with four models. */
export function createSpaceDocument() {
  return {
    schemaVersion: LAYOUT_SCHEMA_VERSION,
    id: 'space-1',
    ownerId: 'owner',
    documentKey: 'a'.repeat(24),
    name: 'Assembly bay',
    anchorId: 'anchor-1',
    pinned: true,
    arrangementId: 'arrangement-1',
    writeCount: 1,
    updatedAt: new Date(),
    models: Array(4).fill(createLayoutEntry()),
  };
}
