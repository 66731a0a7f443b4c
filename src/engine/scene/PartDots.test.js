import {createTestScene} from './__fixtures__/testScene';

const END_PARTS = {modelId: 'model', partId: null, partIds: ['part0', 'part2']};

async function createSelectedScene(selection) {
  const {scene, changeLayout, drawUntilIdle} = await createTestScene();
  scene.setSelection(selection);

  /** The CAD Z of each drawn dot, in millimetres. */
  function listDotHeights() {
    drawUntilIdle();
    scene.prepareDraw(scene.getCamera());
    const {visible, geometry} = scene.sceneSelection.dots;
    const positions = geometry.getAttribute('position');
    return Array.from({length: visible ? positions.count : 0}, (_, index) =>
      Math.round(positions.getZ(index) * 1000),
    );
  }
  return {changeLayout, listDotHeights};
}

test('draws a dot at the centre of each of several selected parts', async () => {
  const {listDotHeights} = await createSelectedScene(END_PARTS);
  expect(listDotHeights()).toEqual([50, 250]);
});

test('draws no dot on one tapped part', async () => {
  const {listDotHeights} = await createSelectedScene({
    modelId: 'model',
    partId: 'part0',
  });
  expect(listDotHeights()).toEqual([]);
});

test('removes the dot of a part that becomes hidden', async () => {
  const {changeLayout, listDotHeights} = await createSelectedScene(END_PARTS);
  listDotHeights();
  changeLayout({hiddenPartIds: ['part0']});
  expect(listDotHeights()).toEqual([250]);
});

test('moves the dots with exploded parts', async () => {
  const {changeLayout, listDotHeights} = await createSelectedScene(END_PARTS);
  listDotHeights();
  changeLayout({explode: 1});
  const [lowerHeight, upperHeight] = listDotHeights();
  expect(upperHeight - lowerHeight).toBeGreaterThan(300);
});
