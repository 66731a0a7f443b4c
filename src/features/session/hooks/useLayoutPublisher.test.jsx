import {DEFAULT_PLACEMENT} from 'dryfit-functions/shared/layoutSchema';

import {
  attachToAnchor,
  getModelKey,
  originChanged,
  pinsReplaced,
} from '../../models';
import {startSession} from '../state/sessionThunks';
import {
  advanceTime,
  createElementRef,
  renderSession,
} from '../__fixtures__/testSession';

jest.useFakeTimers();

const ELEMENT_REF = createElementRef();
const PINNED_PLACEMENT = {
  ...DEFAULT_PLACEMENT,
  scale: 0.25,
  offset: {x: 1, y: 2, z: 3},
  pivotPoint: {x: 0, y: 0, z: 0},
};
const PIN = {
  id: 'pin',
  documentId: ELEMENT_REF.documentId,
  anchorData: JSON.stringify({id: 'anchor'}),
  placementsByModelId: {[getModelKey(ELEMENT_REF)]: PINNED_PLACEMENT},
};
const ANCHOR_POSE = {position: [0, 0, 0], headingDegrees: 0};

test("the shared layout keeps a pinned placement when the host's world resets", async () => {
  const {dispatchAction, openModel, services} = await renderSession(null);
  await openModel();
  await dispatchAction(pinsReplaced({documentIds: [], pins: [PIN]}));
  await dispatchAction(
    attachToAnchor({anchorData: PIN.anchorData, pose: ANCHOR_POSE}),
  );
  await dispatchAction(startSession());

  await dispatchAction(originChanged(null));
  await advanceTime(1000);

  const [, {models}] = services.sessionRepository.saveLayout.mock.lastCall;
  expect(models[0].placement).toMatchObject({
    scale: 0.25,
    offset: {x: 1, y: 2, z: 3},
  });
});
