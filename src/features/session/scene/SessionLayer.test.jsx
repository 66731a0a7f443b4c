import {act, fireEvent, screen} from '@testing-library/react-native';

import {createTestScene} from '../../../engine/scene/__fixtures__/testScene';
import {originChanged, selectOrigin} from '../../models';
import {applySceneState} from '../../snapshots/sceneState';
import {SessionDetails} from '../components/SessionDetails';
import {SessionStatus} from '../components/SessionStatus';
import {selectRemoteSelectionEffects} from '../annotations/annotationSelectors';
import {followedUserChanged, selectFollowedUserId} from '../state/sessionSlice';
import {joinSession} from '../state/sessionThunks';
import {
  advanceTime,
  createHostLayout,
  HOST,
  HOST_MODEL_ID,
  OTHER_GUEST,
  pressButton,
  renderSession,
  SELF,
} from '../__fixtures__/testSession';
import {SessionLayer} from './SessionLayer';

const VIEWPOINT = {position: [1, 2, 3], quaternion: [0, 0, 0, 1]};

afterEach(() => jest.useRealTimers());

async function renderGuest() {
  const {scene, drawFrame, getLayout} = await createTestScene({
    layout: {id: HOST_MODEL_ID},
  });
  jest.useFakeTimers();
  const onFollow = () => scene.setViewMode('3d');
  const view = await renderSession(
    <>
      <SessionLayer scene={scene} onFollow={onFollow} />
      <SessionStatus hasView />
      <SessionDetails code="K7M2QX" onFollow={onFollow} />
    </>,
  );
  await view.dispatchAction(joinSession('K7M2QX'));
  await view.emitParticipants([HOST, SELF, OTHER_GUEST]);

  async function drawFrames() {
    for (let index = 0; index < 3; index++) {
      await advanceTime(500);
      act(drawFrame);
    }
  }

  async function emitPose({userId}, fields) {
    await view.emitPoseMessage({userId, savedAt: Date.now(), ...fields});
    await drawFrames();
  }
  return {...view, scene, drawFrames, emitPose, getLayout};
}

test('a host whose last pose predates the rejoin by a minute is away', async () => {
  const {emitPose} = await renderGuest();

  await emitPose(HOST, {savedAt: Date.now() - 60_000, partId: 'part0'});

  expect(screen.getByText('Host · Away')).toBeOnTheScreen();
});

describe('Follow', () => {
  test('shows the view of the participant whom the followed one follows', async () => {
    const {drawFrames, emitPose, scene} = await renderGuest();
    await emitPose(HOST, {viewpoint: VIEWPOINT});
    await emitPose(OTHER_GUEST, {viewpoint: null, followedUserId: HOST.userId});

    await pressButton('Follow Machinist');
    await drawFrames();

    expect(scene.getCamera().position.toArray()).toEqual([1, 2, 3]);
  });

  test('stops when two participants follow each other', async () => {
    const {dispatchAction, emitPose, store} = await renderGuest();
    await dispatchAction(followedUserChanged(HOST.userId));

    await emitPose(HOST, {followedUserId: SELF.userId});

    expect(selectFollowedUserId(store.getState())).toBeNull();
  });

  test('stops when a view is restored', async () => {
    const {dispatchAction, scene, store} = await renderGuest();
    await dispatchAction(followedUserChanged(HOST.userId));

    await dispatchAction(
      applySceneState(scene, {
        camera: null,
        projection: 'perspective',
        models: [],
      }),
    );

    expect(selectFollowedUserId(store.getState())).toBeNull();
  });

  test('counts direct and indirect followers', async () => {
    const {emitPose} = await renderGuest();

    await emitPose(HOST, {followedUserId: SELF.userId});
    await emitPose(OTHER_GUEST, {followedUserId: HOST.userId});

    expect(screen.getByText('2 following')).toBeOnTheScreen();
  });
});

describe('"Look at this"', () => {
  test('is sent with the next pose message', async () => {
    const {drawFrames, services} = await renderGuest();

    await pressButton('Look at this');
    await drawFrames();

    const [writes] = services.sessionRepository.savePoseMessages.mock.lastCall;
    expect(writes).toMatchObject([
      {poseMessage: {invitationId: expect.any(String)}},
    ]);
  });

  test('offers to follow its sender', async () => {
    const {emitPose} = await renderGuest();
    await emitPose(HOST, {invitationId: null});
    await emitPose(HOST, {invitationId: 'invitation-1'});

    fireEvent.press(screen.getByLabelText('Follow'));
    await advanceTime(10);

    expect(screen.getByText('Following Designer')).toBeOnTheScreen();
  });

  test('is not offered to a guest who joins afterwards', async () => {
    const {emitPose} = await renderGuest();

    await emitPose(HOST, {invitationId: 'invitation-1'});
    await emitPose(HOST, {invitationId: 'invitation-1'});

    expect(screen.queryByText(/Designer: /)).toBeNull();
  });
});

describe('annotations', () => {
  const data = {
    schemaVersion: 1,
    selection: {modelId: HOST_MODEL_ID, partIds: ['part0', 'part2']},
    measurements: [],
  };

  test('tint another participant’s selection in their colour', async () => {
    const {emitAnnotations, store} = await renderGuest();

    await emitAnnotations([HOST, SELF].map(({userId}) => ({userId, data})));

    expect(selectRemoteSelectionEffects(store.getState())).toEqual({
      [HOST_MODEL_ID]: {
        tints: [{color: HOST.color, partIds: ['part0', 'part2']}],
      },
    });
  });

  test('of one participant survive an invalid message of another', async () => {
    const {emitAnnotations, store} = await renderGuest();

    await emitAnnotations([
      {userId: HOST.userId, data},
      {userId: OTHER_GUEST.userId, data: {...data, measurements: ['{']}},
    ]);

    expect(selectRemoteSelectionEffects(store.getState())).toMatchObject({
      [HOST_MODEL_ID]: {tints: [{color: HOST.color}]},
    });
  });
});

test('the host’s draft ends when the host is away', async () => {
  const {drawFrames, emitDrafts, scene} = await renderGuest();
  const drafts = {[HOST_MODEL_ID]: {explode: 0.5}};
  await emitDrafts({json: JSON.stringify(drafts)});
  await drawFrames();
  expect(scene.getDrafts()).toEqual(drafts);

  await advanceTime(30_000);

  expect(scene.getDrafts()).toEqual({});
});

describe('a model below the guest’s floor', () => {
  /** The guest has placed the host's desk, with another model on it, on their floor. */
  async function renderRaisedLayout() {
    const {dispatchAction, emitLayout, getLayout, store} = await renderGuest();
    const {pivotPoint} = getLayout();
    const createLayout = (y, idCharacter) =>
      createHostLayout(
        {placement: {scale: 1, offset: {x: 0, y, z: 0}, pivotPoint}},
        idCharacter,
      );

    function emitHeight(y, relocationCount) {
      const layout = createLayout(0, 'c');
      const models = [...layout.models, ...createLayout(y, 'b').models];
      return emitLayout({...layout, models, relocationCount});
    }

    await emitHeight(-0.74, 0);
    await dispatchAction(
      originChanged({position: [0, 0, 0], headingDegrees: 0}),
    );
    return {
      emitHeight,
      getOriginY: () => selectOrigin(store.getState()).position[1],
    };
  }

  test('raises the layout', async () => {
    const {getOriginY} = await renderRaisedLayout();

    expect(getOriginY()).toBeCloseTo(0.74, 4);
  });

  test('lowers the layout again when it returns to the host’s desk', async () => {
    const {emitHeight, getOriginY} = await renderRaisedLayout();

    await emitHeight(0, 1);

    expect(getOriginY()).toBe(0);
  });
});

test('names a model that the host has yet to place', async () => {
  await renderGuest();

  expect(screen.getByText('The host is placing Gear drive')).toBeOnTheScreen();
});
