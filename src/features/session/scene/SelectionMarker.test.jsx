import {screen} from '@testing-library/react-native';

import {SceneTag} from '../../inspection';
import {renderInspection} from '../../inspection/__fixtures__/testInspection';
import {PARTS} from '../../inspection/__fixtures__/testMotion';
import {HOST} from '../__fixtures__/testSession';
import {SelectionMarker} from './SelectionMarker';

jest.useFakeTimers();

test.each([
  ['hidden', 'Frame'],
  ['absent from this phone’s model', 'Handle'],
])(
  'tags the second selected part if the first is %s',
  async (_name, firstId) => {
    const {getModels, scene} = await renderInspection(
      testScene => (
        <SelectionMarker
          scene={testScene}
          selection={{
            participant: HOST,
            modelId: testScene.modelNodes[0].modelId,
            partIds: [firstId, 'Lid'],
          }}
        />
      ),
      {models: [{parts: PARTS, layout: {hiddenPartIds: ['Frame']}}]},
    );

    expect(
      screen.UNSAFE_getByType(SceneTag).props.getWorldPoint().toArray(),
    ).toEqual(
      scene
        .getPartWorldPoint({modelId: getModels()[0].id, partId: 'Lid'})
        .toArray(),
    );
  },
);
