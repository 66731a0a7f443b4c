import {formatCount, formatInteger, formatMass} from '../preferences';

function formatPartNames(notes) {
  const [{partName}] = notes;
  return notes.length === 1
    ? partName
    : `${partName} and ${formatCount(notes.length - 1, 'other part')}`;
}

const NOTE_FORMATTERS = {
  failedPart: notes => `${formatPartNames(notes)} could not be loaded.`,
  deletedPart: notes =>
    `${formatPartNames(notes)} ${notes.length === 1 ? 'was' : 'were'} deleted in Onshape.`,
  unresolvedInstance: notes =>
    `Onshape sent no details for ${formatPartNames(notes)}, so ${notes.length === 1 ? 'it is' : 'they are'} not shown.`,
  pendingDecals: () => 'Decals could not be downloaded yet.',
  missingDecal(notes) {
    const decalCount = notes.reduce((sum, note) => sum + note.count, 0);
    return `${formatCount(decalCount, 'decal')} on ${formatPartNames(notes)} could not be loaded.`;
  },
};

/** One sentence for each kind of load note, so that many notes stay short. */
export function formatNotes(notes) {
  return Object.entries(NOTE_FORMATTERS)
    .flatMap(([kind, formatKind]) => {
      const notesOfKind = notes.filter(note => note.kind === kind);
      return notesOfKind.length > 0 ? [formatKind(notesOfKind)] : [];
    })
    .join(' ');
}

const ROW_NOTES_BY_KIND = {
  failedPart: 'Could not be loaded',
  missingDecal: 'Decal missing',
};

const NAME_CONFLICT_TEXTS = {
  version: 'Also listed in another version',
  configuration: 'Also listed in another configuration',
  part: 'A different part has the same name',
};

function countPartsOfNode(partIndices, {partStart, partEnd}) {
  return partIndices.filter(index => index >= partStart && index < partEnd)
    .length;
}

function getPartNote(
  partId,
  partIndex,
  {notes, missingPartIndices, failedPartIndices},
) {
  if (failedPartIndices.includes(partIndex)) {
    return {text: 'Not downloaded yet', color: 'warning'};
  }
  if (missingPartIndices.includes(partIndex)) {
    return {text: 'Downloading…', color: 'secondaryLabel'};
  }
  const text =
    ROW_NOTES_BY_KIND[notes.find(note => note.partId === partId)?.kind];
  return text ? {text, color: 'warning'} : null;
}

/** Returns the `{text, color}` under the name of `node`, or null. */
export function getRowNote(node, assets) {
  if (node.kind === 'part') {
    return getPartNote(node.id, node.partStart, assets);
  }
  const failedCount = countPartsOfNode(assets.failedPartIndices, node);
  return failedCount > 0
    ? {text: `${formatCount(failedCount, 'part')} missing`, color: 'warning'}
    : null;
}

/** As `getRowNote`, for a PartGroup. Its parts share one download. */
export function getGroupNote({partIds, partIndices, nameConflict}, assets) {
  const conflictNote = nameConflict
    ? {text: NAME_CONFLICT_TEXTS[nameConflict], color: 'secondaryLabel'}
    : null;
  return getPartNote(partIds[0], partIndices[0], assets) ?? conflictNote;
}

/** `matchedPartCount` is null outside a search. The mass shows only if it is known for every part. */
export function formatSummary({
  partCount,
  matchedPartCount,
  hiddenPartCount,
  knownMass,
  units,
}) {
  const total = formatCount(partCount, 'part');
  if (matchedPartCount !== null) {
    return `${formatInteger(matchedPartCount)} of ${total}`;
  }
  if (hiddenPartCount > 0) {
    return `${total} · ${formatInteger(hiddenPartCount)} hidden`;
  }
  return knownMass?.partCount === partCount
    ? `${total} · ${formatMass(knownMass.kilograms, units)}`
    : total;
}

/** Describes a mass that is known for only some of the parts, or returns null. */
export function formatMassNote({partCount, knownMass, units}) {
  const unknownCount = partCount - knownMass.partCount;
  return knownMass.partCount > 0 && unknownCount > 0
    ? `At least ${formatMass(knownMass.kilograms, units)}. No mass for ${formatCount(unknownCount, 'part')}.`
    : null;
}

/** The CSS colour of the longest of a geometry's `colorRuns`. */
export function formatPartColor({colorRuns}) {
  let rgba = 0;
  let maxVertexCount = 0;
  for (let offset = 0; offset < colorRuns.length; offset += 2) {
    const vertexCount = colorRuns[offset] - (colorRuns[offset - 2] ?? 0);
    if (vertexCount > maxVertexCount) {
      maxVertexCount = vertexCount;
      rgba = colorRuns[offset + 1];
    }
  }
  return `rgb(${rgba & 0xff}, ${(rgba >>> 8) & 0xff}, ${(rgba >>> 16) & 0xff})`;
}
