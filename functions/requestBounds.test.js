import {parametersSchema as encodingSchema} from './cad/operations/encodeConfiguration.js';
import {parametersSchema as thumbnailsSchema} from './cad/operations/getThumbnails.js';
import {newCommentSchema} from './shared/commentSchemas.js';
import {sessionDocumentIdsSchema} from './shared/sessionSchemas.js';

/** Gives `collection` 1,000 entries, each of which throws when it is read. */
function addUnreadableEntries(collection) {
  for (let index = 0; index < 1000; index++) {
    Object.defineProperty(collection, index, {
      enumerable: true,
      get() {
        throw new Error(`Entry ${index} was read.`);
      },
    });
  }
  return collection;
}

test.each([
  ['thumbnails', thumbnailsSchema.shape.thumbnails, []],
  ['values', encodingSchema.shape.values, {}],
  ['partPoint', newCommentSchema.shape.partPoint, []],
  ['documentIds', sessionDocumentIdsSchema, []],
])(
  'rejects oversized %s without reading an entry',
  (_field, schema, collection) => {
    const {error} = schema.safeParse(addUnreadableEntries(collection));
    expect(error.issues).toHaveLength(1);
  },
);
