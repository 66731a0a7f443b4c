import {MeshoptEncoder} from 'meshoptimizer';

await MeshoptEncoder.ready;

/**
 * Returns the triangles of `indices` in strip order, which makes neighbouring
 * values in the part's arrays similar and so shrinks the transfer.
 */
export function reorderTriangles(indices) {
  const reordered = new Uint32Array(indices);
  const [remap, vertexCount] = MeshoptEncoder.reorderMesh(
    reordered,
    true,
    true,
  );
  // reorderMesh also renumbers the vertices, which is undone here.
  const sourceVertices = new Uint32Array(vertexCount);
  remap.forEach((target, source) => {
    if (target < vertexCount) {
      sourceVertices[target] = source;
    }
  });
  for (let corner = 0; corner < reordered.length; corner++) {
    reordered[corner] = sourceVertices[reordered[corner]];
  }
  return reordered;
}
