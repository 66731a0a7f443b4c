import {act} from '@testing-library/react-native';
import {useSelector} from 'react-redux';

import {isTouchBlocked} from '../../../../__fixtures__/isTouchBlocked';
import {
  getButton,
  pressButton,
  renderInspection,
} from '../../../inspection/__fixtures__/testInspection';
import {selectActiveModel} from '../../../models';
import {useLayers} from '../../hooks/useLayers';
import {PositionPanel} from './PositionPanel';

function TestPanel({scene}) {
  const model = useSelector(selectActiveModel);
  const layers = useLayers();
  return <PositionPanel space={{scene, model, layers, viewMode: '3d'}} />;
}

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(async () => {
  jest.useFakeTimers();
  await renderInspection(scene => <TestPanel scene={scene} />);
  await advanceTime(500);
  pressButton('Turn');
});

test('a double tap on Turn cannot reach the Turn page', () => {
  expect(isTouchBlocked(getButton('Done'))).toBe(true);
});

test('the Turn page takes touches after 500 ms', async () => {
  await advanceTime(500);
  expect(isTouchBlocked(getButton('Done'))).toBe(false);
});
