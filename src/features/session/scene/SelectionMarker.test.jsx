import {screen} from '@testing-library/react-native';

import {SceneTag} from '../../inspection';
import {renderInspection} from '../../inspection/__fixtures__/testInspection';
import {PARTS} from '../../inspection/__fixtures__/testMotion';
import {SelectionMarker} from './SelectionMarker';

jest.useFakeTimers();

/** The part Frame is hidden. */
function renderSelection(partIds) {
  const participant = {displayName: 'Designer', color: '#0033FF'};
  return renderInspection(
    scene => (
      <SelectionMarker
        scene={scene}
        selection={{participant, modelId: scene.modelNodes[0].modelId, partIds}}
      />
    ),
    {models: [{parts: PARTS, layout: {hiddenPartIds: ['Frame']}}]},
  );
}

function listDrawnDots(scene) {
  return scene.children
    .filter(({isPoints, visible}) => isPoints && visible)
    .map(({geometry, material}) => ({
      count: geometry.getAttribute('position').count,
      color: material.uniforms.dotColor.value.toArray(),
    }));
}

test.each([
  ['hidden', 'Frame'],
  ['absent from this phone’s model', 'Handle'],
])(
  'tags the second selected part if the first is %s',
  async (_name, firstId) => {
    const {getModels, scene} = await renderSelection([firstId, 'Lid']);

    expect(
      screen.UNSAFE_getByType(SceneTag).props.getWorldPoint().toArray(),
    ).toEqual(
      scene
        .getPartWorldPoint({modelId: getModels()[0].id, partId: 'Lid'})
        .toArray(),
    );
  },
);

test('draws a dot in the participant’s colour on each of several parts', async () => {
  const {scene} = await renderSelection(['Drawer', 'Lid']);

  expect(listDrawnDots(scene)).toEqual([{count: 2, color: [0, 0.2, 1]}]);
});

test('removes the dot of a part that a live update removes', async () => {
  const {getModels, loadParts, scene, settleScene} = await renderSelection([
    'Drawer',
    'Lid',
  ]);

  await loadParts(getModels()[0].id, PARTS.slice(0, 2));
  await settleScene();

  expect(listDrawnDots(scene)).toMatchObject([{count: 1}]);
});

test('removes its dots when the selection ends', async () => {
  const {scene} = await renderSelection(['Drawer', 'Lid']);

  screen.unmount();

  expect(listDrawnDots(scene)).toEqual([]);
});
