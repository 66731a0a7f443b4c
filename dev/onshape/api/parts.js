import {getElementMicroversionId} from '../model/elements.js';
import {listParts} from '../model/listParts.js';
import {getPart, resolveTarget} from './resolveTarget.js';

function resolveStudio(call) {
  return resolveTarget(call, {type: 'PARTSTUDIO'});
}

function formatAppearance({color}) {
  const [red, green, blue, opacity] = color.map(value =>
    Math.round(value * 255),
  );
  return {color: {red, green, blue}, opacity, isGenerated: false};
}

export function formatMaterial({material}) {
  if (!material) {
    return null;
  }
  const density = String(material.kilogramsPerCubicMeter);
  return {
    id: material.name,
    displayName: material.name,
    libraryName: 'Onshape Material Library',
    properties: [{name: 'DENS', units: 'kg/m^3', value: density}],
  };
}

export function listStudioParts(call) {
  const target = resolveStudio(call);
  const microversionId = getElementMicroversionId(target);
  return listParts(target).map((part, ordinal) => ({
    partId: part.partId,
    name: part.name,
    ordinal,
    elementId: target.elementId,
    microversionId,
    bodyType: part.bodyType,
    isHidden: false,
    isMesh: false,
    partNumber: part.partNumber ?? null,
    appearance: formatAppearance(part),
    material: formatMaterial(part),
  }));
}

export function getPartMetadata(call) {
  const part = getPart(resolveStudio(call), call.params.partid);
  // Onshape localises property names, so these are French and only ids match.
  const properties = [
    ['57f3fb8efa3416c06701d60c', 'Apparence', 'OBJECT', formatAppearance(part)],
    ['57f3fb8efa3416c06701d60d', 'Nom', 'STRING', part.name],
    ['57f3fb8efa3416c06701d60f', 'Numéro de pièce', 'STRING', part.partNumber],
    ['57f3fb8efa3416c06701d615', 'Matériau', 'OBJECT', formatMaterial(part)],
  ];
  return {
    jsonType: 'metadata-part',
    properties: properties.map(([propertyId, name, valueType, value]) => ({
      propertyId,
      name,
      valueType,
      value: value ?? null,
    })),
  };
}

/** Onshape reports a measurement as `[value, lower bound, upper bound]`. */
function formatMeasurement(value) {
  return [value, value * 0.9999, value * 1.0001];
}

async function formatBodyEntry({partId, shape, material}) {
  const {volumeCubicMeters = 0} = await shape.loadMesh();
  const density = material?.kilogramsPerCubicMeter ?? 0;
  return [
    partId,
    {
      hasMass: material !== undefined,
      massMissingCount: material ? 0 : 1,
      mass: formatMeasurement(volumeCubicMeters * density),
      volume: formatMeasurement(volumeCubicMeters),
    },
  ];
}

/** Serves one part, or without a `partid` each part of the Part Studio. */
export async function getMassProperties(call) {
  const target = resolveStudio(call);
  const {partid} = call.params;
  const parts = partid ? [getPart(target, partid)] : listParts(target);
  return {
    microversionId: getElementMicroversionId(target),
    bodies: Object.fromEntries(await Promise.all(parts.map(formatBodyEntry))),
  };
}
