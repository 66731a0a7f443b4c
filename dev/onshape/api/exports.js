import {z} from 'zod';
import {writeGlb} from '../gltf/writeGlb.js';
import {createAccessError, HttpError, parseInput} from '../HttpError.js';
import {createRandomId} from '../ids.js';
import {loadFaces} from '../model/loadFaces.js';
import {createBytesReply, Reply} from './Reply.js';
import {resolveTarget, selectParts} from './resolveTarget.js';
import {corruptReply} from './serveCall.js';

const GLB_MIME_TYPE = 'model/gltf-binary';

// Tessellation parameters are validated, but each part has one tessellation.
const positiveNumber = z.coerce.number().positive();
const exportQuerySchema = z.object({
  angleTolerance: positiveNumber.lt(Math.PI / 2).optional(),
  chordTolerance: positiveNumber.optional(),
  maxFacetWidth: positiveNumber.optional(),
  outputSeparateFaceNodes: z.stringbool().default(false),
  faceId: z.preprocess(value => [value].flat(), z.array(z.string())).optional(),
});

async function loadBody(element, part, faceIds) {
  const faces = await loadFaces(part);
  return {
    name: part.name,
    partId: element.omitsExportIds ? undefined : part.partId,
    constituents:
      part.bodyType === 'composite' ? [`${part.partId}B0`] : undefined,
    faces: faces.filter(({id}) => faceIds?.includes(id) ?? true),
  };
}

/** Returns a 307 to the export host, which needs the bearer token again. */
function redirectToExport(call, partIds) {
  const {state, settings, account, query, headers, fault} = call;
  const target = resolveTarget(call, {
    type: 'PARTSTUDIO',
    permission: 'EXPORT',
  });
  if (!headers.accept?.includes(GLB_MIME_TYPE)) {
    throw new HttpError(406, `The Accept header must name ${GLB_MIME_TYPE}.`);
  }
  const ticketId = createRandomId();
  state.exportTickets.set(ticketId, {
    account,
    element: target.element,
    parts: selectParts(target, partIds),
    options: parseInput(exportQuerySchema, query),
    corruption: fault.corruption,
  });
  return new Reply({
    status: 307,
    headers: {Location: `${settings.exportUrl}/modelexport?id=${ticketId}`},
  });
}

export function exportStudio(call) {
  return redirectToExport(call, call.query.partId);
}

export function exportPart(call) {
  return redirectToExport(call, call.params.partid);
}

/** Returns the GLB of a redirect's `ticketId`, which is valid once. */
export async function redeemExportTicket(state, account, ticketId) {
  const ticket = state.exportTickets.get(ticketId);
  if (ticket?.account !== account) {
    throw createAccessError();
  }
  state.exportTickets.delete(ticketId);
  const {element, parts, options, corruption} = ticket;
  const bodies = await Promise.all(
    parts.map(part => loadBody(element, part, options.faceId)),
  );
  const glb = writeGlb(
    bodies.filter(({faces}) => faces.length > 0),
    {hasFaceNodes: options.outputSeparateFaceNodes},
  );
  return corruptReply(createBytesReply(glb, GLB_MIME_TYPE), corruption);
}
