import {HttpError} from '../HttpError.js';
import {expandAssembly} from '../model/expandAssembly.js';
import {formatMaterial} from './parts.js';
import {resolveTarget} from './resolveTarget.js';

const KILOGRAMS_PER_POUND = 0.45359237;
const HEADERS = [
  {id: '57f3fb8efa3416c06701d60f', name: 'Numéro de pièce'},
  {id: '57f3fb8efa3416c06701d615', name: 'Matériau'},
  {id: '57f3fb8efa3416c06701d626', name: 'Masse'},
];

async function formatMass({shape, material}) {
  if (!material) {
    return 'N/A';
  }
  const {volumeCubicMeters = 0} = await shape.loadMesh();
  const kilograms = volumeCubicMeters * material.kilogramsPerCubicMeter;
  return `${(kilograms / KILOGRAMS_PER_POUND).toFixed(6)} lb`;
}

async function formatRow([part, relatedOccurrences]) {
  const cells = [
    part.partNumber ?? null,
    formatMaterial(part),
    await formatMass(part),
  ];
  return {
    headerIdToValue: Object.fromEntries(
      HEADERS.map(({id}, index) => [id, cells[index]]),
    ),
    itemSource: {partId: part.partId},
    relatedOccurrences,
  };
}

/** The flattened table. No assembly has a stored one, and a recording's is empty. */
export async function getBillOfMaterials(call) {
  const target = resolveTarget(call, {type: 'ASSEMBLY'});
  if (call.query.generateIfAbsent !== 'true') {
    throw new HttpError(404, 'The assembly has no bill of materials.');
  }
  const occurrences = target.element.recording
    ? []
    : expandAssembly(call.state, target).occurrences;
  const idsByPart = new Map();
  for (const {instance, path} of occurrences) {
    if (instance.part && !instance.isSuppressed) {
      const ids = idsByPart.get(instance.part) ?? [];
      ids.push(path.join('.'));
      idsByPart.set(instance.part, ids);
    }
  }
  return {
    headers: HEADERS,
    rows: await Promise.all(Array.from(idsByPart, formatRow)),
  };
}
