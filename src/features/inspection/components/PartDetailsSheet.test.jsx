import {act, screen} from '@testing-library/react-native';
import {AppError} from '../../../errors';
import {selectionChanged} from '../../models';
import {unitsChanged} from '../../preferences';
import {pressButton, renderInspection} from '../__fixtures__/testInspection';
import {PartDetailsSheet} from './PartDetailsSheet';

const DETAILS = {
  partNumber: 'B-1',
  materialName: null,
  massKilograms: 0.907185,
};

async function showDetails(callOperation = async () => DETAILS) {
  const inspection = await renderInspection(
    () => <PartDetailsSheet onClose={jest.fn()} />,
    {
      services: {cad: {callOperation}},
    },
  );
  const [{id: modelId}] = inspection.getModels();
  act(() =>
    inspection.store.dispatch(selectionChanged({modelId, partId: 'Block'})),
  );
  await inspection.settleScene();
  return inspection;
}

beforeEach(() => jest.useFakeTimers());

test('has the part’s name as its title', async () => {
  await showDetails();

  expect(screen.getByRole('heading', {name: 'Block'})).toBeOnTheScreen();
});

test('marks a property that CAD lacks', async () => {
  await showDetails();

  expect(screen.getByLabelText('Material: Not set in CAD')).toBeOnTheScreen();
});

test('gives the mass in pounds with inches', async () => {
  const {store} = await showDetails();

  act(() => store.dispatch(unitsChanged('in')));

  expect(screen.getByLabelText('Mass: 2 lb')).toBeOnTheScreen();
});

test('loads on Retry after a failure', async () => {
  const {settleScene} = await showDetails(
    jest
      .fn(async () => DETAILS)
      .mockRejectedValueOnce(new AppError('cad/unavailable', 'HTTP 502')),
  );

  pressButton('Retry');
  await settleScene();

  expect(screen.getByLabelText('Part number: B-1')).toBeOnTheScreen();
});

test('shows the empty state when the selection ends', async () => {
  const {store} = await showDetails();

  act(() => store.dispatch(selectionChanged(null)));

  expect(screen.getByText('No part selected')).toBeOnTheScreen();
});
