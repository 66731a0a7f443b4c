import {z} from 'zod';

/** A document, workspace, version, microversion or element id. */
export const cadIdSchema = z.string().regex(/^[0-9a-f]{24}$/);

/** A part id within a Part Studio. It can contain `/` and `+`. */
export const cadPartIdSchema = z.string().min(1).max(256);

/** An encoded configuration. The empty string is the default configuration. */
export const configurationSchema = z.string().max(8192);

/** An OAuth token. Only characters that are valid in an HTTP header pass. */
export const tokenSchema = z.string().regex(/^[\x21-\x7e]{1,4096}$/);

/** The origin of an account's API. Null means unknown, and selects the default. */
export const cadOriginSchema = z.string().max(256).nullable().default(null);

/** The fields of every call that acts on the CAD system as the user. */
export const cadCredentialsSchema = z.object({
  accessToken: tokenSchema,
  cadOrigin: cadOriginSchema,
});

const nameSchema = z.string().max(1024);

const elementKindSchema = z.enum(['partStudio', 'assembly']);

/** A workspace of a document, or a version when `versionId` is not null. */
export const revisionSchema = z.object({
  documentId: cadIdSchema,
  workspaceId: cadIdSchema,
  versionId: cadIdSchema.nullable().default(null),
});

/** The fields of an ElementRef that identify an assembly. */
export const assemblyRefSchema = revisionSchema.extend({
  elementId: cadIdSchema,
  configuration: configurationSchema.default(''),
});

/** It can contain `/` and `+`. */
export const explodedViewIdSchema = z.string().min(1).max(100);

/**
 * A Part Studio or Assembly in one revision and configuration.
 *
 * @typedef {object} ElementRef
 * @property {string} documentId
 * @property {string} documentName
 * @property {string} workspaceId
 * @property {?string} versionId Null selects the workspace, which is live.
 * @property {?string} versionName
 * @property {string} elementId
 * @property {'partStudio' | 'assembly'} kind
 * @property {string} name
 * @property {string} configuration Onshape's encoding; empty for the default.
 * @property {?string} configurationName
 * @property {?string} microversionId
 */
export const elementRefSchema = revisionSchema.extend({
  documentName: nameSchema,
  versionName: nameSchema.nullable().default(null),
  elementId: cadIdSchema,
  kind: elementKindSchema,
  name: nameSchema,
  configuration: configurationSchema.default(''),
  configurationName: nameSchema.nullable().default(null),
  microversionId: cadIdSchema.nullable().default(null),
});

/** An immutable state of a Part Studio, as a manifest lists it. */
export const studioSchema = z.object({
  documentId: cadIdSchema,
  versionId: cadIdSchema.nullable(),
  microversionId: cadIdSchema,
  elementId: cadIdSchema,
  configuration: configurationSchema,
  linkDocumentId: cadIdSchema.nullable(),
});
