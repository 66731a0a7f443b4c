import {
  BufferAttribute,
  DoubleSide,
  GLSL3,
  InstancedBufferAttribute,
  InstancedBufferGeometry,
  Mesh,
  RawShaderMaterial,
  Vector2,
  Vector3,
} from 'three';
import {ViewUniforms, viewMatrixDeclarations} from '../model';
import {getAnchorToWorldMatrix, getAnchorWorldPoint} from './anchors';

const OUTLINE_RADIUS_POINTS = 1.4;
const LEADER_RADIUS_POINTS = 1;
const DOT_RADIUS_POINTS = 4;
const HALO_WIDTH_POINTS = 1;
const HALO_COLOR = '#0B0D12';
const DOT_COLOR = '#FFFFFF';
const ABOVE_MODELS_RENDER_ORDER = 10;

// Each instance is a capsule of constant width on screen, antialiased here
// because Android's canvas has no multisampling.
const vertexShader = /* glsl */ `
${viewMatrixDeclarations}
uniform vec2 viewportPoints;
in vec3 position;
in vec4 startAndRadius;
in vec4 endAndColor;
out vec2 capsulePoint;
out vec2 capsuleSize; // half length, radius
out vec3 color;

// A line is cut where it comes this much nearer than its other end.
const float MIN_DEPTH_RATIO = 0.001;

vec2 projectEnd(vec4 end, vec4 otherEnd) {
  float minDepth = MIN_DEPTH_RATIO * otherEnd.w;
  if (end.w < minDepth) {
    end = mix(end, otherEnd, (minDepth - end.w) / (otherEnd.w - end.w));
  }
  return 0.5 * viewportPoints * end.xy / end.w;
}

void main() {
  vec4 clipStart = projectionMatrix * modelViewMatrix * vec4(startAndRadius.xyz, 1.0);
  vec4 clipEnd = projectionMatrix * modelViewMatrix * vec4(endAndColor.xyz, 1.0);
  if (max(clipStart.w, clipEnd.w) <= 0.0) {
    gl_Position = vec4(2.0, 2.0, 2.0, 1.0);
    return;
  }
  vec2 start = projectEnd(clipStart, clipEnd);
  vec2 end = projectEnd(clipEnd, clipStart);
  capsuleSize = vec2(0.5 * distance(start, end), startAndRadius.w);
  capsulePoint = position.xy * (vec2(capsuleSize.x, 0.0) + capsuleSize.y + 1.0);
  vec2 axis = capsuleSize.x > 0.001 ? normalize(end - start) : vec2(1.0, 0.0);
  vec2 corner = 0.5 * (start + end) + mat2(axis, -axis.y, axis.x) * capsulePoint;
  gl_Position = vec4(2.0 * corner / viewportPoints, 0.0, 1.0);
  color = vec3(ivec3(endAndColor.w) >> ivec3(16, 8, 0) & 255) / 255.0;
}
`;

const fragmentShader = /* glsl */ `
precision highp float;
in vec2 capsulePoint;
in vec2 capsuleSize;
in vec3 color;
out vec4 fragmentColor;

void main() {
  vec2 offset = vec2(max(abs(capsulePoint.x) - capsuleSize.x, 0.0), capsulePoint.y);
  float pixelSize = length(dFdx(capsulePoint));
  float coverage = clamp(0.5 + (capsuleSize.y - length(offset)) / pixelSize, 0.0, 1.0);
  fragmentColor = vec4(color, 1.0) * coverage;
}
`;

/**
 * Draws the lines of all annotations over the models, in one draw call. An
 * annotation is `{color, anchors, outlines}`: a dot on each anchor, a leader
 * between two, and the `paths` of each outline, which is itself an anchor.
 */
export class AnnotationLines extends Mesh {
  constructor() {
    const view = new ViewUniforms();
    super(
      new InstancedBufferGeometry(),
      new RawShaderMaterial({
        glslVersion: GLSL3,
        vertexShader,
        fragmentShader,
        uniforms: {...view.uniforms, viewportPoints: {value: new Vector2()}},
        side: DoubleSide,
        forceSinglePass: true,
        transparent: true,
        premultipliedAlpha: true,
        depthTest: false,
      }),
    );
    const corners = new Float32Array([-1, -1, 0, 1, -1, 0, 1, 1, 0, -1, 1, 0]);
    this.geometry
      .setAttribute('position', new BufferAttribute(corners, 3))
      .setIndex([0, 1, 2, 0, 2, 3]);
    this.view = view;
    this.visible = false;
    this.frustumCulled = false;
    this.renderOrder = ABOVE_MODELS_RENDER_ORDER;
  }

  setCamera(camera) {
    this.view.setCamera(camera, this.matrixWorld);
  }

  onBeforeRender(renderer) {
    renderer.getSize(this.material.uniforms.viewportPoints.value);
  }

  /** Places the lines for the present poses of the models in `scene`. */
  setAnnotations(scene, annotations) {
    const segments = annotations.flatMap(annotation =>
      listSegments(scene, annotation),
    );
    const starts = new Float32Array(segments.length * 8);
    const ends = new Float32Array(segments.length * 8);
    function writeSegment({start, end}, index, radiusPoints, hexColor) {
      start.toArray(starts, index * 4);
      end.toArray(ends, index * 4);
      starts[index * 4 + 3] = radiusPoints;
      ends[index * 4 + 3] = parseInt(hexColor.slice(1), 16);
    }
    // All halos come first, so that none covers a neighbouring segment.
    segments.forEach((segment, index) => {
      writeSegment(
        segment,
        index,
        segment.radiusPoints + HALO_WIDTH_POINTS,
        HALO_COLOR,
      );
      writeSegment(
        segment,
        segments.length + index,
        segment.radiusPoints,
        segment.color,
      );
    });
    // Frees the previous buffers; three cannot resize one.
    this.geometry.dispose();
    this.geometry
      .setAttribute('startAndRadius', new InstancedBufferAttribute(starts, 4))
      .setAttribute('endAndColor', new InstancedBufferAttribute(ends, 4));
    this.geometry.instanceCount = segments.length * 2;
    this.visible = segments.length > 0;
    scene.invalidateContent();
  }

  dispose() {
    this.removeFromParent();
    this.geometry.dispose();
    this.material.dispose();
  }
}

function listSegments(scene, {color, anchors, outlines}) {
  const points = anchors.map(anchor => getAnchorWorldPoint(scene, anchor));
  const matrices = outlines.map(outline =>
    getAnchorToWorldMatrix(scene, outline),
  );
  if (points.includes(null) || matrices.includes(null)) {
    return [];
  }
  const outlineSegments = outlines.flatMap(({paths}, index) =>
    paths.flatMap(path =>
      connectPoints(
        path.map(point =>
          new Vector3().fromArray(point).applyMatrix4(matrices[index]),
        ),
        {radiusPoints: OUTLINE_RADIUS_POINTS, color},
      ),
    ),
  );
  return outlineSegments.concat(
    connectPoints(points, {radiusPoints: LEADER_RADIUS_POINTS, color}),
    points.flatMap(point =>
      connectPoints([point, point], {
        radiusPoints: DOT_RADIUS_POINTS,
        color: DOT_COLOR,
      }),
    ),
  );
}

function connectPoints(points, {radiusPoints, color}) {
  return points
    .slice(1)
    .map((end, index) => ({start: points[index], end, radiusPoints, color}));
}
