import {
  BoxGeometry,
  Color,
  CylinderGeometry,
  Float32BufferAttribute,
  Group,
  LatheGeometry,
  Mesh,
  MeshBasicMaterial,
  PlaneGeometry,
  Scene,
  TorusGeometry,
  Vector2,
  Vector3,
} from 'three';
import {createShadowTexture, createWoodTexture} from './proceduralTextures';
import {ROOM_SIZE, SURFACES, VIEWPOINTS} from './roomLayout';

// The preview runs on software GL, so light and shadow are baked and every
// material is unlit.
const LIGHT_DIRECTION = new Vector3(-0.5, 0.75, 0.45).normalize();
const QUARTER_TURN = Math.PI / 2;
const FLOOR_TILE_METERS = [4, 3.5];

function createSolid(geometry, color, position = [0, 0, 0]) {
  const normals = geometry.getAttribute('normal');
  const normal = new Vector3();
  const shades = [];
  for (let index = 0; index < normals.count; index++) {
    const exposure = normal
      .fromBufferAttribute(normals, index)
      .dot(LIGHT_DIRECTION);
    const shade = 0.7 + 0.36 * exposure;
    shades.push(shade, shade, shade);
  }
  geometry.setAttribute('color', new Float32BufferAttribute(shades, 3));
  const mesh = new Mesh(
    geometry,
    new MeshBasicMaterial({color, vertexColors: true}),
  );
  mesh.position.set(...position);
  return mesh;
}

function createBox(size, color, position) {
  return createSolid(new BoxGeometry(...size), color, position);
}

/** A rectangle that faces +Z. */
function createQuad(size, materialOptions, position) {
  const mesh = new Mesh(
    new PlaneGeometry(...size),
    new MeshBasicMaterial(materialOptions),
  );
  mesh.position.set(...position);
  return mesh;
}

function createShadow({size, blurMeters, opacity, position}) {
  const map = createShadowTexture(size, blurMeters);
  return createQuad(
    size,
    {map, opacity, transparent: true, depthWrite: false},
    position,
  );
}

function rotateFaceUp(quad) {
  return quad.rotateX(-QUARTER_TURN);
}

function createGroup(position, rotationY, children) {
  const group = new Group().add(...children).rotateY(rotationY);
  group.position.set(...position);
  return group;
}

function createFloor() {
  const {center, size} = SURFACES.floor;
  const map = createWoodTexture('floorboards', FLOOR_TILE_METERS);
  map.repeat.set(
    size[0] / FLOOR_TILE_METERS[0],
    size[1] / FLOOR_TILE_METERS[1],
  );
  return rotateFaceUp(createQuad(size, {map}, center));
}

function createWall(width, position, rotationY) {
  const {height} = ROOM_SIZE;
  return createGroup(position, rotationY, [
    createSolid(
      new PlaneGeometry(width, height),
      rotationY === 0 ? '#bdbcb6' : '#b0afaa',
      [0, height / 2, 0],
    ),
    createBox([width, 0.09, 0.008], '#ecebe6', [0, 0.045, 0.004]),
    rotateFaceUp(
      createShadow({
        size: [width + 0.6, 0.6],
        blurMeters: 0.3,
        opacity: 0.22,
        position: [0, 0.002, 0],
      }),
    ),
  ]);
}

function createWalls() {
  const {width, depth} = ROOM_SIZE;
  return [
    createWall(width, [0, 0, 0], 0),
    createWall(depth, [-width / 2, 0, depth / 2], QUARTER_TURN),
    createWall(width, [0, 0, depth], Math.PI),
    createWall(depth, [width / 2, 0, depth / 2], -QUARTER_TURN),
  ];
}

/** The only part of the wall with enough detail for an image target. */
function createPlywoodPanel() {
  const size = [1.2, 0.8];
  const map = createWoodTexture('plywood', size);
  const screws = [-0.56, 0, 0.56].flatMap(x =>
    [-0.36, 0.36].map(y =>
      createSolid(
        new CylinderGeometry(0.007, 0.007, 0.002, 12).rotateX(QUARTER_TURN),
        '#6d7078',
        [x, y, 0.002],
      ),
    ),
  );
  return createGroup(VIEWPOINTS.wall.target, 0, [
    createShadow({
      size: [1.25, 0.85],
      blurMeters: 0.04,
      opacity: 0.35,
      position: [0.006, -0.008, 0.0005],
    }),
    createQuad(size, {map}, [0, 0, 0.001]),
    ...screws,
  ]);
}

function createMug(position) {
  const profile = [
    [0, 0],
    [0.031, 0],
    [0.035, 0.004],
    [0.0355, 0.012],
    [0.04, 0.09],
    [0.0395, 0.094],
    [0.037, 0.094],
    [0.0365, 0.09],
    [0.034, 0.06],
  ].map(point => new Vector2(...point));
  const handle = new TorusGeometry(
    0.024,
    0.0055,
    10,
    20,
    Math.PI * 1.1,
  ).rotateZ(Math.PI * 0.47);
  return createGroup(position, 0, [
    rotateFaceUp(
      createShadow({
        size: [0.16, 0.13],
        blurMeters: 0.065,
        opacity: 0.45,
        position: [0.02, 0.0005, -0.008],
      }),
    ),
    createSolid(new LatheGeometry(profile, 40), '#fbf9f1'),
    createSolid(handle, '#fbf9f1', [-0.038, 0.05, 0]),
    createSolid(
      new CylinderGeometry(0.0355, 0.0355, 0.001, 32),
      '#3b2416',
      [0, 0.078, 0],
    ),
  ]);
}

function createNotebook(position) {
  const coverColor = '#31506b';
  return createGroup(position, 0.1, [
    rotateFaceUp(
      createShadow({
        size: [0.25, 0.185],
        blurMeters: 0.03,
        opacity: 0.45,
        position: [0.004, 0.0005, 0],
      }),
    ),
    createBox([0.21, 0.002, 0.148], coverColor, [0, 0.001, 0]),
    createBox([0.205, 0.011, 0.143], '#f4eedd', [0, 0.0075, 0]),
    createBox([0.21, 0.002, 0.148], coverColor, [0, 0.014, 0]),
    createBox([0.211, 0.0156, 0.007], '#1b2c3c', [0, 0.0078, 0.05]),
  ]);
}

function createPencil(position) {
  const createSection = (endRadius, length, color, x) =>
    createSolid(
      new CylinderGeometry(endRadius, 0.004, length, 6).rotateZ(QUARTER_TURN),
      color,
      [x, 0.004, 0],
    );
  return createGroup(position, 0.42, [
    rotateFaceUp(
      createShadow({
        size: [0.17, 0.018],
        blurMeters: 0.009,
        opacity: 0.4,
        position: [-0.004, 0.0005, 0],
      }),
    ),
    createSection(0.004, 0.14, '#e9b23c', 0),
    createSection(0.0004, 0.018, '#e8cfa6', -0.079),
  ]);
}

function createDesk() {
  const {center, size} = SURFACES.desk;
  const [width, depth] = size;
  const height = center[1];
  const map = createWoodTexture('oak', size);
  const legs = [-1, 1].flatMap(signX =>
    [-1, 1].map(signZ =>
      createBox([0.045, height - 0.03, 0.045], '#33363d', [
        signX * (width / 2 - 0.07),
        -(height + 0.03) / 2,
        signZ * (depth / 2 - 0.07),
      ]),
    ),
  );
  return createGroup(center, 0, [
    rotateFaceUp(createQuad(size, {map}, [0, 0, 0])),
    createBox([width, 0.03, depth], '#b98a55', [0, -0.0155, 0]),
    ...legs,
    rotateFaceUp(
      createShadow({
        size: [width + 0.5, depth + 0.5],
        blurMeters: 0.45,
        opacity: 0.35,
        position: [0.08, 0.004 - height, 0],
      }),
    ),
    createShadow({
      size: [width + 0.4, 1.2],
      blurMeters: 0.35,
      opacity: 0.2,
      position: [0.04, -0.42, 0.002 - center[2]],
    }),
    createMug([-0.27, 0, -0.27]),
    createNotebook([0.02, 0, -0.3]),
    createPencil([0.02, 0.015, -0.31]),
  ]);
}

/** Builds the simulated camera's scene, in the room frame. */
export function createRoomScene() {
  const scene = new Scene().add(
    createFloor(),
    ...createWalls(),
    createPlywoodPanel(),
    createDesk(),
  );
  scene.background = new Color('#dcdbd6');
  return scene;
}
