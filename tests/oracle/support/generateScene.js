import {Euler, Matrix4, Quaternion} from 'three';
import {buildModel, placeModel} from './buildModel.js';
import {DESIGN_COUNT, generateDesign} from './generateDesign.js';
import {loadKernelPart} from './kernel/loadKernelPart.js';
import {Random} from './random.js';

export const SCENE_COUNT = DESIGN_COUNT / 2;

/** Beside the plate and square to it, as mates would place a shaft. */
function drawSeparatePose(random, parts) {
  const drawQuarterTurns = () => (random.drawItem([0, 1, 2, 3]) * Math.PI) / 2;
  const [plateLength, shaftLength] = parts.map(
    part => part.design.dimensions.length,
  );
  return new Matrix4()
    .makeRotationFromEuler(new Euler(drawQuarterTurns(), drawQuarterTurns(), 0))
    .setPosition(
      random.drawDimension(0, plateLength) / 1000,
      -(shaftLength + 50) / 1000,
      random.drawDimension(-100, 100) / 1000,
    );
}

/**
 * Resolves with scene number `seed` as `{model, parts, random}`: a generated plate
 * and shaft in one assembly, at a random pose in CAD and a random pose and scale in
 * the room. Each of `parts` is a kernel part with its exact `partToModelMatrix`.
 * `drawShaftPose(random, parts)` maps the shaft's design frame to the plate's.
 */
export async function generateScene(
  seed,
  {drawShaftPose = drawSeparatePose} = {},
) {
  const random = new Random(DESIGN_COUNT + seed);
  const kernelParts = [
    await loadKernelPart(generateDesign(2 * seed)),
    await loadKernelPart(generateDesign(2 * seed + 1)),
  ];
  const platePose = random.drawPose(3);
  const poses = [
    platePose,
    drawShaftPose(random, kernelParts).premultiply(platePose),
  ];
  const parts = kernelParts.map((part, index) => ({
    ...part,
    partToModelMatrix: part.designToPartMatrix
      .clone()
      .invert()
      .premultiply(poses[index]),
  }));
  const model = await buildModel(parts);
  placeModel(model, random);
  return {model, parts, random};
}

/** Explodes `model` by a random amount, and moves its first part as a user would. */
export function displaceParts(model, random) {
  model.setExplode(random.drawFloat());
  model.setPartTransform(0, {
    translation: random.drawDirection().toArray(),
    rotation: new Quaternion()
      .setFromRotationMatrix(random.drawPose(0))
      .toArray(),
  });
}
