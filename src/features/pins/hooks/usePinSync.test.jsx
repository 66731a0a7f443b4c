import {act} from '@testing-library/react-native';
import {
  createCadId,
  createObservableValue,
} from '../../models/__fixtures__/testStore';
import {selectPendingWrites} from '../pinSelectors';
import {unpinSpace} from '../pinThunks';
import {renderWithPins} from '../__fixtures__/testPins';
import {usePinSync} from './usePinSync';

function PinSync() {
  usePinSync();
  return null;
}

function renderPinSync(preloadedState) {
  const connection = createObservableValue(true);
  const pinRepository = {
    savePin: jest.fn(async () => {}),
    deletePin: jest.fn(async () => {}),
  };
  const network = {
    isOnline: connection.getValue,
    subscribe: connection.subscribe,
  };
  const app = renderWithPins(<PinSync />, {
    services: {pinRepository, network},
    preloadedState,
  });
  const listPendingWrites = () =>
    Object.values(selectPendingWrites(app.store.getState()));
  return {...app, ...pinRepository, connection, listPendingWrites};
}

const UNSETTLED_PROMISE = new Promise(() => {});

test('uploads the metadata without the anchor', async () => {
  const {pinDocuments, savePin} = renderPinSync();
  await pinDocuments('Gear');
  expect(savePin.mock.calls).toEqual([
    [
      expect.any(String),
      {
        documentId: createCadId('Gear'),
        spaceId: expect.any(String),
        createdAt: expect.any(Number),
      },
    ],
  ]);
});

test('deletes the metadata of a removed pin', async () => {
  const {pinDocuments, dispatchAction, savePin, deletePin, listPendingWrites} =
    renderPinSync();
  await pinDocuments('Gear');
  await dispatchAction(unpinSpace());
  expect(deletePin.mock.calls).toEqual([[savePin.mock.calls[0][0]]]);
  expect(listPendingWrites()).toEqual([]);
});

test('sends a write that never settled again after a restart', async () => {
  const firstRun = renderPinSync();
  firstRun.savePin.mockReturnValue(UNSETTLED_PROMISE);
  await firstRun.pinDocuments('Gear');
  const secondRun = renderPinSync({pins: firstRun.store.getState().pins});
  await act(async () => {});
  expect(secondRun.savePin.mock.calls).toEqual([
    firstRun.savePin.mock.calls[0],
  ]);
});

test('sends a refused write again after reconnecting', async () => {
  const {pinDocuments, savePin, connection} = renderPinSync();
  savePin.mockRejectedValueOnce(new Error('permission-denied'));
  await pinDocuments('Gear');
  await act(async () => connection.setValue(false));
  await act(async () => connection.setValue(true));
  expect(savePin).toHaveBeenCalledTimes(2);
});

test('a late confirmation of the save does not cancel the deletion', async () => {
  const {pinDocuments, dispatchAction, savePin, deletePin, listPendingWrites} =
    renderPinSync();
  let confirmSave;
  savePin.mockReturnValue(new Promise(resolve => (confirmSave = resolve)));
  deletePin.mockReturnValue(UNSETTLED_PROMISE);
  await pinDocuments('Gear');
  await dispatchAction(unpinSpace());
  await act(async () => confirmSave());
  expect(listPendingWrites()).toEqual([
    {pinId: expect.any(String), metadata: null},
  ]);
});
