import {BufferGeometry, Float32BufferAttribute, Vector3} from 'three';

import {UnderlayMesh} from './UnderlayMesh';

// `localNormal` shrinks from unit length at a plane's centre to zero at its
// outline, which fades the dots. Every other dot drops out with distance, so
// the pattern has a similar density on a near desk and a far floor.
const ALPHA_SHADER = `
  float getDotAlpha(vec2 planePoint, float spacingMeters, float radiusMeters) {
    vec2 cellPoint = fract(planePoint / spacingMeters + 0.5) - 0.5;
    float blurMeters = length(fwidth(planePoint)) * 0.5;
    return 1.0 - smoothstep(
      radiusMeters - blurMeters,
      radiusMeters + blurMeters,
      length(cellPoint) * spacingMeters
    );
  }

  float getAlpha() {
    float centerWeight = length(localNormal);
    vec3 planeNormal = localNormal / max(centerWeight, 0.0001);
    vec2 planePoint = abs(planeNormal.y) > 0.5
      ? localPoint.xz
      : vec2(cross(planeNormal, localPoint).y, localPoint.y);

    float distanceMeters = distance(localPoint, cameraPosition);
    float level = max(log2(distanceMeters / 0.6), 0.0);
    float spacingMeters = 0.025 * exp2(floor(level));
    float radiusMeters = 0.0028 * max(distanceMeters, 0.4);
    float dotAlpha = mix(
      getDotAlpha(planePoint, spacingMeters, radiusMeters),
      getDotAlpha(planePoint, spacingMeters * 2.0, radiusMeters),
      smoothstep(0.5, 1.0, fract(level))
    );
    vec3 viewPoint = (viewMatrix * vec4(localPoint, 1.0)).xyz;
    float vignette = 1.0 - smoothstep(0.15, 0.5, length(viewPoint.xy / viewPoint.z));
    return 0.75 * dotAlpha * vignette * smoothstep(0.0, 0.2, centerWeight);
  }
`;

function createPlanesGeometry(planes) {
  const positions = [];
  const normals = [];
  for (const {outline, normal} of planes) {
    const centroid = outline
      .reduce((sum, corner) => sum.add(new Vector3(...corner)), new Vector3())
      .divideScalar(outline.length)
      .toArray();
    outline.forEach((corner, index) => {
      const nextCorner = outline[(index + 1) % outline.length];
      positions.push(...centroid, ...corner, ...nextCorner);
      normals.push(...normal, 0, 0, 0, 0, 0, 0);
    });
  }
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('normal', new Float32BufferAttribute(normals, 3));
}

/** Dots on detected planes, in the world frame and in one draw call. */
export class SurfaceDots extends UnderlayMesh {
  constructor() {
    super({
      alphaShader: ALPHA_SHADER,
      uniforms: {},
      geometry: createPlanesGeometry([]),
    });
    this.planes = [];
  }

  setPlanes(planes) {
    const isUnchanged =
      planes.length === this.planes.length &&
      planes.every(plane => this.planes.includes(plane));
    if (isUnchanged) {
      return;
    }
    this.planes = planes;
    this.geometry.dispose();
    this.geometry = createPlanesGeometry(planes);
  }
}
