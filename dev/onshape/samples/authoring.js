import {Euler, MathUtils, Matrix4} from 'three';

// Samples are written in millimetres and degrees. Z is up and the front is -Y.

export function convertToMeters(millimeters) {
  return millimeters / 1000;
}

/** `defineParts(values)` returns the parts for parameter and configuration values. */
export function defineStudio(name, defineParts, options) {
  return {type: 'PARTSTUDIO', name, defineParts, ...options};
}

/** `options.defineFeatures(values)` returns the features of mates.js. */
export function defineAssembly(name, defineInstances, options) {
  return {type: 'ASSEMBLY', name, defineInstances, ...options};
}

export function defineBlob(image) {
  return {type: 'BLOB', name: image.name, image};
}

/** Rotates about X, then Y, then Z of the parent frame, and then translates. */
export function createTransform(position, anglesDegrees = [0, 0, 0]) {
  const rotation = new Euler(...anglesDegrees.map(MathUtils.degToRad), 'ZYX');
  return new Matrix4()
    .makeRotationFromEuler(rotation)
    .setPosition(...position.map(convertToMeters));
}

export function placePart(studioName, partKey, position, anglesDegrees) {
  return {
    elementName: studioName,
    partKey,
    transform: createTransform(position, anglesDegrees),
  };
}

export function fixInstance(instance) {
  return {...instance, isFixed: true};
}

export function placeAssembly(elementName, position, anglesDegrees) {
  return {elementName, transform: createTransform(position, anglesDegrees)};
}

/** Returns an entry for a part's `decals` (bodydetails) or `textures` (mesh). */
export function mapImage(
  image,
  {origin, size, xAxis = [1, 0, 0], zAxis = [0, 0, 1], radius},
) {
  const [width, height] = size.map(convertToMeters);
  return {
    image,
    origin: origin.map(convertToMeters),
    xAxis,
    zAxis,
    width,
    height,
    radius: radius && convertToMeters(radius),
  };
}

/** Returns the four points `[±x, ±y]`. */
export function listCorners(x, y) {
  return [
    [-x, -y],
    [x, -y],
    [x, y],
    [-x, y],
  ];
}
