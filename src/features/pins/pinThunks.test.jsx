import {createTestPose} from '../../engine/pins/__fixtures__/testSurfaces';
import {AppError} from '../../errors';
import {originChanged, selectRecentSpaces} from '../models';
import {createCadId} from '../models/__fixtures__/testStore';
import version1Pin from './__fixtures__/version1/pin.json';
import {pinsCollections} from './pinsCollections';
import {
  selectPinCount,
  selectPinnedDocumentIds,
  selectPinsByDocumentId,
  selectSpaceAnchor,
} from './pinSelectors';
import {clearPins, pinSpace, pinSpaceToCorners, unpinSpace} from './pinThunks';
import {LEVEL_CORNERS} from './__fixtures__/testCorners';
import {renderWithPins, TEST_PLANES} from './__fixtures__/testPins';

const SHAKEN_POSE = createTestPose([0.05, 1, 1], [0, 0, 0]);

describe('pinning', () => {
  test('covers every document in the space with one photo and one hint', async () => {
    const {store, pinDocuments, listPhotoPaths} = renderWithPins();
    await pinDocuments('Gear', 'Bench');
    expect(selectPinnedDocumentIds(store.getState())).toEqual(
      ['Gear', 'Bench'].map(createCadId),
    );
    expect(listPhotoPaths()).toHaveLength(2);
  });

  test('marks the saved space as pinned', async () => {
    const {store, pinDocuments} = renderWithPins();
    await pinDocuments('Gear');
    expect(selectRecentSpaces(store.getState())[0]).toMatchObject({
      anchorId: selectSpaceAnchor(store.getState()).id,
    });
  });

  test('succeeds when unused photos cannot be removed', async () => {
    const {store, services, pinDocuments} = renderWithPins();
    jest.spyOn(services.files, 'listFiles').mockRejectedValue(new Error('EIO'));
    await pinDocuments('Gear');
    expect(selectPinCount(store.getState())).toBe(1);
  });

  test('needs a detected surface', async () => {
    const {store, placeSpace} = renderWithPins();
    await placeSpace('Gear');
    await expect(store.dispatch(pinSpace([]))).rejects.toMatchObject({
      code: 'pin/no-surface',
    });
  });

  test('needs normal tracking', async () => {
    const {store, services, placeSpace} = renderWithPins();
    await placeSpace('Gear');
    services.tracking.getStatus.mockReturnValue('lost');
    await expect(store.dispatch(pinSpace(TEST_PLANES))).rejects.toMatchObject({
      code: 'pin/no-surface',
    });
  });

  test('fails when the origin is lost during the photo', async () => {
    const {store, placeSpace} = renderWithPins();
    await placeSpace('Gear');
    const pinning = store.dispatch(pinSpace(TEST_PLANES));
    store.dispatch(originChanged(null));
    await expect(pinning).rejects.toMatchObject({code: 'pin/camera-moved'});
  });

  test('retakes a shaken photo', async () => {
    const {store, services, pinDocuments} = renderWithPins();
    services.tracking.getPose.mockReturnValueOnce(SHAKEN_POSE);
    await pinDocuments('Gear');
    expect(selectPinCount(store.getState())).toBe(1);
  });

  test('fails while the phone keeps moving', async () => {
    const {store, services, placeSpace} = renderWithPins();
    await placeSpace('Gear');
    services.tracking.getPose.mockReturnValue(SHAKEN_POSE);
    await expect(store.dispatch(pinSpace(TEST_PLANES))).rejects.toMatchObject({
      code: 'pin/camera-moved',
    });
  });
});

describe('the hint', () => {
  test('is the whole photo, with the pinned spot marked', async () => {
    const {store, services, pinDocuments} = renderWithPins();
    await pinDocuments('Gear');
    expect(services.images.saveJpeg).toHaveBeenCalledWith(
      'file:///camera.jpg',
      {width: 800, height: 1600},
    );
    expect(selectSpaceAnchor(store.getState()).hint.photoPoints).toEqual([
      [expect.closeTo(0.5, 6), expect.closeTo(0.5, 6)],
    ]);
  });

  test('marks both corners, in their order', async () => {
    const {store, placeSpace} = renderWithPins();
    await placeSpace('Gear');
    await store.dispatch(pinSpaceToCorners(LEVEL_CORNERS));
    const {photoPoints} = selectSpaceAnchor(store.getState()).hint;
    // At the corners' depth of 1.414 m, the photo is 0.849 m wide.
    expect(photoPoints.flat()).toEqual(
      [0.146, 0.5, 0.854, 0.5].map(value => expect.closeTo(value, 3)),
    );
  });

  test('leaves no photo behind when it cannot be saved', async () => {
    const {store, services, placeSpace, listPhotoPaths} = renderWithPins();
    await placeSpace('Gear');
    services.images.saveJpeg.mockRejectedValue(new Error('ENOSPC'));
    await expect(store.dispatch(pinSpace(TEST_PLANES))).rejects.toThrow(
      'ENOSPC',
    );
    expect(listPhotoPaths()).toEqual([]);
  });
});

describe('replacing', () => {
  test('deletes the old photos', async () => {
    const {store, pinDocuments, listPhotoPaths} = renderWithPins();
    await pinDocuments('Gear');
    await pinDocuments('Gear');
    const {photoPath, hint} = selectSpaceAnchor(store.getState());
    expect(listPhotoPaths()).toEqual([photoPath, hint.photoPath]);
  });

  test('with a corner pin leaves only its hint', async () => {
    const {store, pinDocuments, listPhotoPaths} = renderWithPins();
    await pinDocuments('Gear');
    await store.dispatch(pinSpaceToCorners(LEVEL_CORNERS));
    const {hint} = selectSpaceAnchor(store.getState());
    expect(listPhotoPaths()).toEqual([hint.photoPath]);
  });

  test("keeps the photos that another document's pin uses", async () => {
    const {pinDocuments, listPhotoPaths} = renderWithPins();
    await pinDocuments('Gear', 'Bench');
    await pinDocuments('Gear');
    expect(listPhotoPaths()).toHaveLength(4);
  });

  test('keeps the old pin and its photos when the disk is full', async () => {
    const {store, services, pinDocuments, listPhotoPaths} = renderWithPins();
    await pinDocuments('Gear');
    const oldAnchor = selectSpaceAnchor(store.getState());
    services.flushState.mockRejectedValueOnce(
      new AppError('storage/full', 'No space left'),
    );
    await expect(store.dispatch(pinSpace(TEST_PLANES))).rejects.toMatchObject({
      code: 'storage/full',
    });
    expect(selectSpaceAnchor(store.getState())).toEqual(oldAnchor);
    expect(listPhotoPaths()).toEqual([
      oldAnchor.photoPath,
      oldAnchor.hint.photoPath,
    ]);
  });
});

describe('removing', () => {
  test('unpins only the open documents', async () => {
    const {store, pinDocuments} = renderWithPins();
    await pinDocuments('Gear');
    await pinDocuments('Bench');
    await store.dispatch(unpinSpace());
    expect(selectPinnedDocumentIds(store.getState())).toEqual([
      createCadId('Gear'),
    ]);
  });

  test('a corner pin deletes its hint', async () => {
    const {store, placeSpace, listPhotoPaths} = renderWithPins();
    await placeSpace('Gear');
    await store.dispatch(pinSpaceToCorners(LEVEL_CORNERS));
    await store.dispatch(unpinSpace());
    expect(listPhotoPaths()).toEqual([]);
  });

  test('clearing leaves no pin, photo or pinned space', async () => {
    const {store, pinDocuments, listPhotoPaths} = renderWithPins();
    await pinDocuments('Gear');
    await pinDocuments('Bench');
    await store.dispatch(clearPins());
    expect(selectPinCount(store.getState())).toBe(0);
    expect(listPhotoPaths()).toEqual([]);
    expect(
      selectRecentSpaces(store.getState()).map(space => space.anchorId),
    ).toEqual([null, null]);
  });
});

test('the first opened of two pinned documents gives the anchor', async () => {
  const {store, pinDocuments, openSpace} = renderWithPins();
  await pinDocuments('Bench');
  const benchAnchor = selectSpaceAnchor(store.getState());
  await pinDocuments('Gear');
  await openSpace('Bracket', 'Bench', 'Gear');
  expect(selectSpaceAnchor(store.getState())).toEqual(benchAnchor);
});

describe('stored pins', () => {
  const [{schema, migrateRecord}] = pinsCollections;

  async function createPin() {
    const {store, pinDocuments} = renderWithPins();
    await pinDocuments('Gear');
    return selectPinsByDocumentId(store.getState())[createCadId('Gear')];
  }

  test('a new pin survives a round trip', async () => {
    const pin = await createPin();
    expect(schema.parse(JSON.parse(JSON.stringify(pin)))).toEqual(pin);
  });

  test('a pin saved by the first release opens without its space', () => {
    const pin = migrateRecord(version1Pin, 1, {layouts: {spaces: {}}});
    expect(schema.parse(pin)).toEqual({
      ...version1Pin,
      anchorData: version1Pin.anchorData.replace(/,"relativeOrigin".*/, '}'),
      placementsByModelId: {},
    });
  });

  test('truncated anchorData is rejected', async () => {
    const pin = await createPin();
    expect(
      schema.safeParse({...pin, anchorData: pin.anchorData.slice(0, 20)})
        .success,
    ).toBe(false);
  });
});
