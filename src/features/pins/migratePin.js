import {sortBy} from 'es-toolkit/array';
import {mapValues} from 'es-toolkit/object';

import {transformPlacement} from '../../engine/pins';
import {selectSavedSpaces} from '../models';

/** Whether version 1 showed `space` at `pin`: the pinned set, or one model alone since then. */
function wasShownAtPin({id, models, updatedAt}, pin) {
  return (
    id === pin.spaceId ||
    (models.length === 1 &&
      (updatedAt > pin.createdAt ||
        Boolean(pin.savedPlacements?.[models[0].id])))
  );
}

/**
 * Converts a version 1 pin, given a `state` with the restored spaces. It held
 * the origin of every space as `relativeOrigin`, and in `savedPlacements` what
 * a manual placement had since replaced in a space.
 */
function migrateVersion1Pin(version1Pin, state) {
  const {savedPlacements = {}, ...pin} = version1Pin;
  const {relativeOrigin, ...anchor} = JSON.parse(pin.anchorData);
  // Oldest first, so that a model's latest placement stays.
  const placements = sortBy(Object.values(selectSavedSpaces(state)), [
    'updatedAt',
  ])
    .filter(space => wasShownAtPin(space, version1Pin))
    .flatMap(space => space.models)
    .filter(entry => entry.elementRef.documentId === pin.documentId)
    .filter(entry => entry.placement.offset)
    .map(({id, placement}) => [
      id,
      transformPlacement(
        {...placement, ...savedPlacements[id]},
        relativeOrigin,
      ),
    ]);
  return {
    ...pin,
    anchorData: JSON.stringify(anchor),
    placementsByModelId: Object.fromEntries(placements),
  };
}

function migrateVersion2Pin(pin) {
  return {
    ...pin,
    placementsByModelId: mapValues(pin.placementsByModelId, placement => ({
      ...placement,
      elevationMeters: 0,
      parentModelId: null,
      mountPoint: null,
    })),
  };
}

export function migratePin(pin, storedVersion, state) {
  return storedVersion === 1
    ? migrateVersion1Pin(pin, state)
    : migrateVersion2Pin(pin);
}
