import {screen} from '@testing-library/react-native';

import {addRoomMark} from '../../inspection/room/roomThunks';
import {renderPlacedModel} from '../__fixtures__/testSpaceScreen';

jest.mock('@react-three/fiber/native', () => ({Canvas: () => null}));
jest.mock('../../models', () => ({
  ...jest.requireActual('../../models'),
  useModelLoading() {},
}));

test.each([
  [
    true,
    [
      {
        kind: 'distance',
        points: [
          [0, 0, 0],
          [1, 0, 0],
        ],
      },
    ],
  ],
  [false, []],
])('a tracking restart reports lost marks: %s', async (expected, marks) => {
  const {drawFrame, publishTracking, store} = await renderPlacedModel();
  await drawFrame(() =>
    marks.forEach(mark => store.dispatch(addRoomMark(mark))),
  );
  await drawFrame(() => publishTracking('pose', null));
  expect(screen.queryByText(/^Tracking restarted/) !== null).toBe(expected);
});
