import {AppError} from 'dryfit-functions/shared/AppError';
import {getGeometryKey} from 'dryfit-functions/shared/geometryPackage';
import {groupBy} from 'es-toolkit';

import {computeKey} from '../../../../../functions/cad/manifest/computeKey';
import {encodeGeometry} from '../../../../../functions/geometry/encodeGeometry';
import {createBoxGeometry} from '../../../../engine/model/__fixtures__/testModels';
import {createTestManifestBytes} from '../../__fixtures__/testManifests';
import {createCadId} from '../../__fixtures__/testStore';
import {createPlaneMapping} from '../../download/__fixtures__/testMappings';

const IMAGE_NAME = 'logo.png';

const encodeBase64 = bytes => Buffer.from(bytes).toString('base64');

/**
 * Stands in for the CAD client. Every element shows the same boxes: `base` and
 * `rib` from one Part Studio, and `gear`, which has a decal, from another.
 */
export function createTestCad(isOnline) {
  const partsByName = {
    base: {studio: 'frame', widthMeters: 0.2},
    rib: {studio: 'frame', widthMeters: 0.02},
    gear: {studio: 'gears', widthMeters: 0.05, hasDecal: true},
  };
  const exportedPartsByKey = new Map();
  let editCount = 0;

  const getMicroversion = () => ({microversionId: createCadId(`${editCount}`)});

  function listParts({documentId}) {
    const parts = Object.entries(partsByName)
      .filter(([, part]) => !part.isDeleted)
      .map(([name, part]) => ({name, cadPartId: name, ...part}));
    const partsByStudio = groupBy(parts, part => part.studio);
    return parts.map(part => {
      const studioContent = partsByStudio[part.studio].map(
        ({widthMeters, color}) => [widthMeters, color],
      );
      const studioKey = computeKey([documentId, part.studio, studioContent]);
      exportedPartsByKey.set(getGeometryKey(studioKey, part.cadPartId), part);
      return {...part, studioKey, elementId: createCadId(part.studio)};
    });
  }

  function getModelManifest({elementRef, knownContentKey}) {
    const parts = listParts(elementRef);
    if (parts.length === 0) {
      throw new AppError('model/empty', 'The element has no parts.');
    }
    const ids = {...getMicroversion(), contentKey: computeKey(parts)};
    const bytes = createTestManifestBytes(parts, ids);
    const isKnown = ids.contentKey === knownContentKey;
    return {...ids, manifest: isKnown ? null : encodeBase64(bytes)};
  }

  function listExportedParts({studio, partIds}) {
    return partIds.map(partId => {
      const key = getGeometryKey(studio.studioKey, partId);
      const part = exportedPartsByKey.get(key);
      const {widthMeters, color, hasDecal} = part;
      const geometry =
        part.geometry ??
        (widthMeters && createBoxGeometry([widthMeters, 0.1, 0.1], color));
      return {partId, geometry, hasDecal};
    });
  }

  const operations = {
    getMicroversion,
    getModelManifest,
    getDocument: () => ({}),
    getGeometry: request => ({
      entries: listExportedParts(request).map(({partId, geometry}) => ({
        partId,
        detailLevel: 0,
        geometry: geometry && encodeGeometry(geometry),
      })),
      textures: null,
      remainingBatches: [],
    }),
    getDecals: request => ({
      images: [{name: IMAGE_NAME, base64: encodeBase64([1, 2, 3])}],
      mappings: listExportedParts(request)
        .filter(part => part.hasDecal)
        .map(({partId, geometry}) => ({
          partId,
          imageName: IMAGE_NAME,
          mapping: createPlaneMapping(geometry.boundsMax[2]),
        })),
    }),
  };

  function getExportedStudio(operation, {studio, partIds}) {
    return operation === 'getGeometry'
      ? exportedPartsByKey.get(getGeometryKey(studio.studioKey, partIds[0]))
          .studio
      : null;
  }

  const cad = {
    operations,
    calls: [],
    /** By operation: the `{code, ...details}` with which it fails. */
    failures: {},
    /** By operation: the delays of its next responses. */
    delaysMs: {},
    /** By studio name: as `failures`, for its exports. */
    studioFailures: {},
    /** By studio name: the delay of each of its exports. */
    studioDelaysMs: {},

    listCalls: operation =>
      cad.calls.filter(call => call.operation === operation),

    /** Makes a microversion. `changesByName` maps part names to changed fields. */
    applyEdit(changesByName = {}) {
      editCount++;
      for (const [name, changes] of Object.entries(changesByName)) {
        partsByName[name] = {...partsByName[name], ...changes};
      }
    },

    /** Adds the studios `s0`, `s1` and so on, each with one part of its name. */
    addStudios(studioCount) {
      for (let index = 0; index < studioCount; index++) {
        partsByName[`s${index}`] = {studio: `s${index}`, widthMeters: 0.01};
      }
    },

    async callOperation(operation, parameters) {
      cad.calls.push({operation, ...parameters});
      const studio = getExportedStudio(operation, parameters);
      const {code, ...details} = isOnline()
        ? (cad.failures[operation] ?? cad.studioFailures[studio] ?? {})
        : {code: 'network/unreachable'};
      if (code) {
        throw new AppError(code, `${operation} failed.`, details);
      }
      const response = operations[operation](parameters);
      const delayMs =
        cad.delaysMs[operation]?.shift() ?? cad.studioDelaysMs[studio];
      if (delayMs) {
        await new Promise(resolve => setTimeout(resolve, delayMs));
      }
      return response;
    },
  };
  return cad;
}
