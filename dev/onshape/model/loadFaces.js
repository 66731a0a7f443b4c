import {computeUvs, isMappedFace} from './imageMapping.js';

const CLAMP_TO_EDGE = 33071;

function createTextureMaterial({image}) {
  return {
    color: [1, 1, 1, 1],
    texture: {
      bytes: image.renderBytes(),
      mimeType: image.mimeType,
      wrapS: CLAMP_TO_EDGE,
      wrapT: CLAMP_TO_EDGE,
    },
  };
}

/**
 * Returns the CAD faces of `part`, in metres:
 * `{id, positions, normals?, uvs?, colors?, indices?, mode?, material}`.
 */
export async function loadFaces(part) {
  const {faces} = await part.shape.loadMesh();
  const partMaterial = {color: part.color};
  return faces.map((face, index) => {
    const texture = part.textures.find(mapping => isMappedFace(mapping, face));
    return {
      id: `${part.partId}F${index}`,
      material: partMaterial,
      ...face,
      ...(texture && {
        uvs: computeUvs(texture, face),
        material: createTextureMaterial(texture),
      }),
    };
  });
}
