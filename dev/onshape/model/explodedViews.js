import {HttpError} from '../HttpError.js';
import {deriveInstanceId} from '../ids.js';
import {createTransform} from '../samples/authoring.js';
import {findOccurrence} from './findOccurrence.js';

/**
 * Returns the `{id, name, steps}` of an assembly target. A step turns the instance
 * at `path` by `anglesDegrees` about its own axes, and moves it by `translation`.
 */
export function listExplodedViews({element, values}) {
  return (element.defineExplodedViews?.(values) ?? []).map(view => ({
    // Onshape's ids can contain both characters, which a query string must encode.
    id: `${deriveInstanceId(element.name, view.name).slice(0, -2)}/+`,
    ...view,
  }));
}

/** Moves the `occurrences` of expandAssembly to their positions in a view. */
export function applyExplodedView({assemblies: [root], occurrences}, viewId) {
  const view = listExplodedViews(root.target).find(({id}) => id === viewId);
  if (!view) {
    throw new HttpError(400, `Exploded view "${viewId}" not found.`);
  }
  for (const step of view.steps) {
    const {path} = findOccurrence(root, step.path);
    // In preorder, so the instance itself is first.
    const moved = occurrences.filter(occurrence =>
      path.every((id, depth) => occurrence.path[depth] === id),
    );
    const motion = createTransform(step.translation)
      .multiply(moved[0].transform)
      .multiply(createTransform([0, 0, 0], step.anglesDegrees))
      .multiply(moved[0].transform.clone().invert());
    moved.forEach(({transform}) => transform.premultiply(motion));
  }
}
