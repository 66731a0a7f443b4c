import {screen} from '@testing-library/react-native';

import {InspectionLayer} from '../../../inspection';
import {renderPlacedModel} from '../../__fixtures__/testSpaceScreen';
import {LocatorMarker} from './LocatorMarker';

jest.mock('@react-three/fiber/native', () => ({Canvas: () => null}));
jest.mock('../../../models', () => ({
  ...jest.requireActual('../../../models'),
  useModelLoading() {},
}));

test('draws measurement labels over the locator marker', async () => {
  await renderPlacedModel();

  const layers = screen.UNSAFE_root.findAll(({type}) =>
    [InspectionLayer, LocatorMarker].includes(type),
  );

  expect(layers.map(({type}) => type)).toEqual([
    LocatorMarker,
    InspectionLayer,
  ]);
});
