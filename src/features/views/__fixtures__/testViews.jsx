import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';

import {createStore} from '../../../store/createStore';
import {
  BLOCK,
  createVersion,
  renderInspection,
} from '../../inspection/__fixtures__/testInspection';
import {InspectionPanel} from '../../inspection';
import {
  addElement,
  modelReducers,
  openElement,
  selectCurrentSpaceId,
  selectModels,
} from '../../models';
import {createMemoryFiles} from '../../models/__fixtures__/testFiles';
import {
  createElementRef,
  placeActiveModel,
} from '../../models/__fixtures__/testStore';
import {preferencesReducer} from '../../preferences';
import {SnapshotButton} from '../components/SnapshotButton';
import {ViewsSheet} from '../components/ViewsSheet';
import {ViewStepper} from '../components/ViewStepper';
import {useViewNavigation} from '../hooks/useViewNavigation';
import {selectOpenViews} from '../viewSelectors';
import {viewsReducer} from '../viewsSlice';
import {createView, saveView} from '../viewThunks';

const PICTURE = {
  sizePixels: {width: 1440, height: 1080},
  base64: btoa('picture'),
  captionedBase64: btoa('captioned picture'),
};

/** `images` and `printing` return URIs, which `files.importFile` stores as the content. */
function createDeviceServices() {
  const files = createMemoryFiles();
  const {buffersByPath} = files;
  return {
    files: {
      ...files,
      hasFile: async path => buffersByPath.has(path),
      importFile: (uri, path) => files.writeText(path, uri),
      readBase64: async path => buffersByPath.get(path).toString('base64'),
      removePath: async prefix =>
        [...buffersByPath.keys()]
          .filter(path => path.startsWith(prefix))
          .forEach(path => buffersByPath.delete(path)),
    },
    images: {saveJpeg: jest.fn(async () => 'cache://image.jpg')},
    printing: {savePdf: jest.fn(async () => 'cache://print.pdf')},
    sharing: {shareFile: jest.fn(async () => {})},
  };
}

export const listViewNames = store =>
  selectOpenViews(store.getState()).map(({name}) => name);

/** A store without a scene, with the model "Bench" open and placed. */
export function createViewsStore(serviceOverrides) {
  const services = {
    ...createDeviceServices(),
    crashLog: {recordError: jest.fn()},
    createUuid: () => crypto.randomUUID(),
    flushState: jest.fn(async () => {}),
    ...serviceOverrides,
  };
  const store = createStore({
    reducer: {
      ...modelReducers,
      preferences: preferencesReducer,
      views: viewsReducer,
    },
    services,
  });

  /** Returns the id of the resulting space. */
  function showModel(showElement, name) {
    store.dispatch(showElement(createElementRef(name)));
    placeActiveModel(store, 0);
    return selectCurrentSpaceId(store.getState());
  }

  function addView(name) {
    const state = store.getState();
    const view = {
      id: name,
      name,
      spaceIds: [selectCurrentSpaceId(state)],
      createdAt: 0,
      models: selectModels(state).map(({id, elementRef, viewState}) => ({
        id,
        elementRef,
        viewState,
        scale: 1,
        partNames: {},
      })),
      measurementRows: [],
      fitResult: null,
    };
    return store.dispatch(saveView(view, PICTURE));
  }

  return {
    store,
    services,
    addView,
    spaceId: showModel(openElement, 'Bench'),
    openModel: name => showModel(openElement, name),
    addModel: name => showModel(addElement, name),
  };
}

function ViewsHarness({scene}) {
  const [isInspecting, setIsInspecting] = useState(true);
  const closePanel = () => setIsInspecting(false);
  const navigation = useViewNavigation({
    scene,
    isInspecting,
    closePanel,
    setViewMode(viewMode) {
      if (viewMode !== scene.getViewMode()) {
        scene.setViewMode(viewMode);
      }
    },
  });
  if (isInspecting) {
    return (
      <InspectionPanel
        scene={scene}
        snapshotButton={<SnapshotButton scene={scene} />}
        onClose={closePanel}
      />
    );
  }
  return (
    <>
      <ViewsSheet
        scene={scene}
        onShowView={navigation.showView}
        onClose={() => setIsInspecting(true)}
      />
      {navigation.shownView && (
        <ViewStepper navigation={navigation} viewMode="3d" />
      )}
    </>
  );
}

export const PIN = {
  name: 'Pin',
  size: [0.01, 0.01, 0.01],
  position: [0.08, 0, 0],
};

/** A real scene with Measure open. Closing the tools opens the Views sheet, and the reverse. */
export async function renderViews({
  models = [{parts: [BLOCK, PIN]}],
  services: overrides,
} = {}) {
  const services = {...createDeviceServices(), ...overrides};
  const inspection = await renderInspection(
    scene => <ViewsHarness scene={scene} />,
    {models, services, reducers: {views: viewsReducer}},
  );
  const {getModels, scene, store} = inspection;
  scene.captureImage = async () => 'cache://canvas.png';

  async function takeSnapshot() {
    const view = store.dispatch(createView(scene));
    await act(() => store.dispatch(saveView(view, PICTURE)));
    return view;
  }

  return {
    ...inspection,
    services,
    takeSnapshot,
    modelId: getModels()[0].id,
    getViewState: () => getModels()[0].viewState,
  };
}

export const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export async function pressButtons(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await advanceTime(10);
  }
}

/** As renderViews, with Fit check open on two blocks that are 60 mm apart. */
export async function renderFitCheck() {
  const app = await renderViews({
    models: [
      createVersion('V1', [BLOCK], 0),
      createVersion('V2', [BLOCK], 0.1),
    ],
  });
  await pressButtons('Fit check');
  await app.settleScene();
  await app.settleScene();
  return app;
}
