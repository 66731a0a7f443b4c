import {
  Box3,
  BufferAttribute,
  BufferGeometry,
  DoubleSide,
  Ray,
  Vector3,
} from 'three';
import {MeshBVH} from 'three-mesh-bvh';

// Parallel to no face or edge of a designed part.
const RAY_DIRECTION = new Vector3(0.31, 0.57, 0.76).normalize();
const meshesByFaces = new WeakMap();

function getMesh(faces) {
  if (!meshesByFaces.has(faces)) {
    const corners = faces.flatMap(({positions, indices}) =>
      [...indices].flatMap(index => [
        ...positions.subarray(index * 3, index * 3 + 3),
      ]),
    );
    const mesh = new BufferGeometry().setAttribute(
      'position',
      new BufferAttribute(new Float32Array(corners), 3),
    );
    mesh.boundsTree = new MeshBVH(mesh);
    meshesByFaces.set(faces, mesh);
  }
  return meshesByFaces.get(faces);
}

function getRelativeMatrix(source, target) {
  return target.matrix.clone().invert().multiply(source.matrix);
}

function hasVertexInside(inner, outer) {
  const point = new Vector3()
    .fromBufferAttribute(inner.mesh.attributes.position, 0)
    .applyMatrix4(getRelativeMatrix(inner, outer));
  const hits = outer.mesh.boundsTree.raycast(
    new Ray(point, RAY_DIRECTION),
    DoubleSide,
  );
  return hits.length % 2 === 1;
}

function hasIntersection(first, second) {
  return (
    first.bounds.intersectsBox(second.bounds) &&
    (first.mesh.boundsTree.intersectsGeometry(
      second.mesh,
      getRelativeMatrix(second, first),
    ) ||
      hasVertexInside(first, second) ||
      hasVertexInside(second, first))
  );
}

/**
 * Returns the index pairs of those `parts`, each `{faces, partToModelMatrix}`, whose
 * triangles cross or of which one is inside the other. It uses none of the engine.
 */
export function listIntersections(parts, isPairChecked = () => true) {
  const solids = parts.map(({faces, partToModelMatrix: matrix}) => {
    const mesh = getMesh(faces);
    return {
      mesh,
      matrix,
      bounds: new Box3().copy(mesh.boundingBox).applyMatrix4(matrix),
    };
  });
  return solids.flatMap((solid, index) =>
    solids
      .slice(0, index)
      .flatMap((other, otherIndex) =>
        isPairChecked(otherIndex, index) && hasIntersection(solid, other)
          ? [[otherIndex, index]]
          : [],
      ),
  );
}
