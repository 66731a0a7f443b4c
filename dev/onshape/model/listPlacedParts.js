import {Matrix4} from 'three';
import {expandAssembly} from './expandAssembly.js';
import {listParts} from './listParts.js';

/** Returns `{part, transform}` for each visible part of any element target. */
export function listPlacedParts(state, target) {
  if (target.element.recording) {
    return target.element.recording.placedParts;
  }
  switch (target.element.type) {
    case 'PARTSTUDIO':
      return listParts(target).map(part => ({part, transform: new Matrix4()}));
    case 'ASSEMBLY':
      return expandAssembly(state, target)
        .occurrences.filter(
          ({instance}) =>
            instance.part && !instance.isHidden && !instance.isSuppressed,
        )
        .map(({instance, transform}) => ({part: instance.part, transform}));
    default:
      return [];
  }
}
