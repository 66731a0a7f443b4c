import {
  createElementRef,
  createObservableValue,
} from '../../__fixtures__/testStore';
import {createTestCad} from './testCad';
import {createTestPhone} from './testPhone';

export const GEAR_DRIVE = createElementRef('Gear drive');

/** Advances Jest's fake clock. */
export function advanceSeconds(seconds) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

/** A test phone with a fake server, on Jest's fake clock. */
export function createTestApp({maxSizeBytes} = {}) {
  const online = createObservableValue(true);
  const cad = createTestCad(online.getValue);
  const phone = createTestPhone({cad, online, maxSizeBytes});
  jest.spyOn(phone.services.crashLog, 'recordError');
  jest.spyOn(phone.services.spaceRepository, 'probeConnection');
  return {
    ...phone,

    listExportedParts: () =>
      cad.listCalls('getGeometry').flatMap(call => call.partIds),

    /** Also clears `cad.calls`, and runs the work that has no delay. */
    async openSpace(elementRef = GEAR_DRIVE) {
      cad.calls.length = 0;
      phone.openSpace(elementRef);
      await advanceSeconds(0);
    },
  };
}
