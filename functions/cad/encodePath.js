import {AppError} from '../shared/AppError.js';

// URL parsing resolves dot segments even when they are percent-encoded.
const RESERVED_SEGMENTS = ['', '.', '..'];

function encodeSegment(segment) {
  if (typeof segment !== 'string' || RESERVED_SEGMENTS.includes(segment)) {
    throw new AppError(
      'request/invalid',
      `${JSON.stringify(segment)} is not a valid path segment.`,
    );
  }
  return encodeURIComponent(segment);
}

/** Template tag that percent-encodes each value as one path segment. */
export function encodePath(literals, ...segments) {
  return String.raw({raw: literals}, ...segments.map(encodeSegment));
}

/** Returns `/d/{did}/v/{vid}` for a version, else `/d/{did}/w/{wid}`. */
export function encodeRevisionPath({documentId, workspaceId, versionId}) {
  return versionId
    ? encodePath`/d/${documentId}/v/${versionId}`
    : encodePath`/d/${documentId}/w/${workspaceId}`;
}

/** Returns the path of an assembly's definition in its workspace or version. */
export function encodeAssemblyPath(assemblyRef) {
  return (
    `/assemblies${encodeRevisionPath(assemblyRef)}` +
    encodePath`/e/${assemblyRef.elementId}`
  );
}

/** Returns `/d/{did}/{v|m}/{id}/e/{eid}` for a studio of a manifest. */
export function encodeStudioPath(studio) {
  const {documentId, versionId, microversionId, elementId} = studio;
  return versionId
    ? encodePath`/d/${documentId}/v/${versionId}/e/${elementId}`
    : encodePath`/d/${documentId}/m/${microversionId}/e/${elementId}`;
}

/** Returns the query parameters that every read of `studio` needs. */
export function getStudioQuery({configuration, linkDocumentId}) {
  return {configuration, linkDocumentId};
}
