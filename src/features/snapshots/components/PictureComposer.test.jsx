import {act, fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'react-native-svg';

import {renderWithProviders} from '../../../__fixtures__/testProviders';
import {PictureComposer} from './PictureComposer';

const LAYERS = {
  viewport: {width: 390, height: 844},
  crop: {left: 0, top: 60, width: 390, height: 500},
  imageUris: ['data:image/jpeg;base64,AAAA', 'data:image/png;base64,BBBB'],
};

function renderComposer() {
  const onReady = jest.fn();
  renderWithProviders(
    <PictureComposer
      layers={LAYERS}
      captionLines={['Jig']}
      onReady={onReady}
    />,
  );
  return {onReady, images: screen.UNSAFE_getAllByType(Image)};
}

beforeEach(() => jest.useFakeTimers());

test('is not ready while a layer is decoding', () => {
  const {onReady, images} = renderComposer();

  fireEvent(images[0], 'load');

  expect(onReady).not.toHaveBeenCalled();
});

test('is ready once every layer is decoded', () => {
  const {onReady, images} = renderComposer();

  images.forEach(image => fireEvent(image, 'load'));

  expect(onReady).toHaveBeenCalledTimes(1);
});

test('is ready after a timeout when a cached layer sends no load event', () => {
  const {onReady} = renderComposer();

  act(() => jest.advanceTimersByTime(3000));

  expect(onReady).toHaveBeenCalledTimes(1);
});
