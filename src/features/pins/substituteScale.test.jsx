import {selectActiveModel, selectSavedSpaces, updatePlacement} from '../models';
import {createSpaceServer} from '../models/__fixtures__/testSpaceServer';
import {TestPhone} from './__fixtures__/testPhone';

let phone;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const getModel = () => phone.selectValue(selectActiveModel);

/** Pins Gear at `scale`, then opens Shaft, another element of its document. */
async function openSubstitute({scale = 1, lengthMeters = 6} = {}) {
  phone = await new TestPhone(createSpaceServer()).restartApp();
  phone.loadedSizeMeters = [lengthMeters, 1, 1];
  phone.openModel('Gear');
  phone.placeModel('Gear', {position: [1, 0, 2], headingDegrees: 0, scale});
  await phone.pinSpace();
  phone.openModel('Shaft');
}

test.each([
  {scale: 1, lengthMeters: 6, expectedScale: 0.1, isFullScaleSuspended: true},
  {scale: 1, lengthMeters: 5, expectedScale: 1, isFullScaleSuspended: false},
  {
    scale: 0.5,
    lengthMeters: 6,
    expectedScale: 0.5,
    isFullScaleSuspended: false,
  },
])(
  'an element of $lengthMeters m on a pin at scale $scale awaits confirmation: $isFullScaleSuspended',
  async ({expectedScale, isFullScaleSuspended, ...options}) => {
    await openSubstitute(options);
    phone.findPin();
    expect(getModel()).toMatchObject({
      isFullScaleSuspended,
      placement: {scale: expectedScale},
    });
  },
);

test('the reduction to 1:10 changes no saved space', async () => {
  await openSubstitute();
  const spaces = phone.selectValue(selectSavedSpaces);
  phone.findPin();
  expect(phone.selectValue(selectSavedSpaces)).toBe(spaces);
});

test('a confirmed 1:1 needs no confirmation after a restart', async () => {
  await openSubstitute();
  phone.findPin();
  phone.store.dispatch(updatePlacement(getModel().id, {scale: 1}));
  await phone.restartApp();
  phone.openModel('Shaft');
  phone.findPin();
  expect(getModel()).toMatchObject({
    isFullScaleSuspended: false,
    placement: {scale: 1},
  });
});
