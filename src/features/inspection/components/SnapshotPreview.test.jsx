import {act, fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'react-native-svg';
import {renderWithProviders} from '../../../__fixtures__/testProviders';
import {getButton} from '../__fixtures__/testInspection';
import {SnapshotPreview} from './SnapshotPreview';

const SNAPSHOT = {
  width: 390,
  height: 844,
  imageUris: ['data:image/jpeg;base64,AAAA', 'data:image/png;base64,BBBB'],
  labels: [],
};

function renderLayers() {
  renderWithProviders(<SnapshotPreview snapshot={SNAPSHOT} />);
  return screen.UNSAFE_getAllByType(Image);
}

beforeEach(() => jest.useFakeTimers());

test('disables Share while a layer is decoding', () => {
  const [cameraLayer] = renderLayers();

  fireEvent(cameraLayer, 'load');

  expect(getButton('Share')).toBeDisabled();
});

test('enables Share once every layer is decoded', () => {
  renderLayers().forEach(layer => fireEvent(layer, 'load'));

  expect(getButton('Share')).toBeEnabled();
});

test('enables Share when a cached layer sends no load event', () => {
  renderLayers();

  act(() => jest.advanceTimersByTime(3000));

  expect(getButton('Share')).toBeEnabled();
});
