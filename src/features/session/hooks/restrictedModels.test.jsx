import {screen} from '@testing-library/react-native';

import {measurementSaved} from '../../inspection/annotationsSlice';
import {
  addElement,
  getModelKey,
  placementChanged,
  selectionChanged,
  selectModels,
} from '../../models';
import {AccessBanner} from '../components/AccessBanner';
import {AccessDeniedState} from '../components/AccessDeniedState';
import {selectRestrictedModelIds} from '../state/layoutSelectors';
import {selectDeniedDocumentIds} from '../state/sessionSlice';
import {joinSession, startSession} from '../state/sessionThunks';
import {
  advanceTime,
  createElementRef,
  createHostLayout,
  HOST_MODEL_ID,
  pressButton,
  renderSession,
  SESSION_ID,
} from '../__fixtures__/testSession';

jest.useFakeTimers();

const DOCUMENT_ID = 'c'.repeat(24);

describe('a host who adds a model that a guest cannot read', () => {
  const elementRef = {
    ...createElementRef('c'),
    name: 'secret name',
    documentName: 'secret document',
    versionName: 'secret version',
    configuration: 'secret=5+mm',
    configurationName: 'secret configuration',
  };
  const modelId = getModelKey(elementRef);

  /** Returns `getSentText(restrictedDocumentId)`, the JSON of all writes to a channel. */
  async function reviewAddedModel() {
    const view = await renderSession(null);
    const {changeModel, dispatchAction} = view;
    await view.openModel();
    await dispatchAction(startSession());
    await dispatchAction(addElement(elementRef));
    await changeModel({hiddenPartIds: ['secret hidden part']});
    await dispatchAction(
      placementChanged({
        modelId: getModelKey(createElementRef()),
        placement: {parentModelId: modelId},
      }),
    );
    await dispatchAction(
      selectionChanged({modelId, partId: 'secret selection'}),
    );
    await dispatchAction(
      measurementSaved({
        id: '1',
        modelId,
        features: [{partId: 'secret feature'}],
      }),
    );
    await advanceTime(1000);
    await view.emitSession({documents: 'ac', common: 'a'});
    await advanceTime(1000);
    const {saveAnnotations, saveLayout} = view.services.sessionRepository;
    return restrictedDocumentId =>
      JSON.stringify(
        [...saveLayout.mock.calls, ...saveAnnotations.mock.calls].filter(
          ([channel]) => channel.restrictedDocumentId === restrictedDocumentId,
        ),
      );
  }

  test('writes nothing of it to the common channel', async () => {
    const getSentText = await reviewAddedModel();

    expect(getSentText(null)).toContain('Gear drive');
    expect(getSentText(null)).not.toContain('secret');
  });

  test.each(['name', 'hidden part', 'selection', 'feature'])(
    'writes its %s to the restricted channel',
    async subject => {
      const getSentText = await reviewAddedModel();

      expect(getSentText(DOCUMENT_ID)).toContain(`secret ${subject}`);
    },
  );
});

describe('when the host adds a document, a guest', () => {
  const addedModelId = getModelKey(createElementRef('c'));
  const listModelIds = store =>
    selectModels(store.getState()).map(({id}) => id);

  async function renderGuest(deniedDocumentIds, element = <AccessBanner />) {
    const view = await renderSession(element);
    await view.dispatchAction(joinSession('K7M2QX'));
    view.services.cad.callWithToken.mockResolvedValue({deniedDocumentIds});
    await view.emitSession({documents: 'bc', readable: 'b'});
    await advanceTime(10);
    return view;
  }

  async function renderVerifiedGuest() {
    const view = await renderGuest([]);
    await view.emitSession({documents: 'bc', common: 'b'});
    await view.emitLayout({
      ...createHostLayout(),
      restrictedDocumentIds: [DOCUMENT_ID],
    });
    await view.emitLayout(createHostLayout({}, 'c'), DOCUMENT_ID);
    return view;
  }

  test('has their access to it verified once', async () => {
    const {services} = await renderGuest([DOCUMENT_ID]);

    expect(services.cad.callWithToken.mock.calls.slice(1)).toEqual([
      [
        'verifySessionAccess',
        {sessionId: SESSION_ID, documentIds: [DOCUMENT_ID]},
      ],
    ]);
  });

  test('with access receives its model', async () => {
    const {store} = await renderVerifiedGuest();

    expect(listModelIds(store)).toEqual([HOST_MODEL_ID, addedModelId]);
  });

  test('lists its model as restricted while another guest lacks access', async () => {
    const {store} = await renderVerifiedGuest();

    expect(selectRestrictedModelIds(store.getState())).toEqual([addedModelId]);
  });

  test('keeps its model while their listeners restart', async () => {
    const {emitLayout, emitSession, store} = await renderVerifiedGuest();

    await emitSession({documents: 'bcd', common: 'bd'});
    await emitLayout({
      ...createHostLayout(),
      restrictedDocumentIds: [DOCUMENT_ID],
    });

    expect(listModelIds(store)).toEqual([HOST_MODEL_ID, addedModelId]);
  });

  test('without access is shown a warning until Retry succeeds', async () => {
    const {services} = await renderGuest([DOCUMENT_ID]);
    await advanceTime(10_000);
    expect(screen.getByText(/A shared model can’t be shown/)).toBeOnTheScreen();
    services.cad.callWithToken.mockResolvedValue({deniedDocumentIds: []});

    await pressButton('Retry');

    expect(screen.queryByText(/A shared model can’t be shown/)).toBeNull();
  });

  test('without any readable model has their access verified again on Retry', async () => {
    const {services, store} = await renderGuest(
      [DOCUMENT_ID],
      <AccessDeniedState documentIds={[DOCUMENT_ID]} />,
    );
    expect(selectDeniedDocumentIds(store.getState())).toEqual([DOCUMENT_ID]);
    services.cad.callWithToken.mockResolvedValue({deniedDocumentIds: []});

    await pressButton('Retry');

    expect(selectDeniedDocumentIds(store.getState())).toEqual([]);
  });
});
