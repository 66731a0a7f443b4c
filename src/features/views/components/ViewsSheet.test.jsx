import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppError} from 'dryfit-functions/shared/AppError';

import {lightColors} from '../../../theme/tokens';
import {
  BLOCK,
  listLabelTexts,
  LONG_EDGE,
  SHORT_EDGE,
  tapPartPoint,
} from '../../inspection/__fixtures__/testInspection';
import {changeActiveModel} from '../../models/__fixtures__/testStore';
import {undoTap} from '../../inspection/measure/measurementThunks';
import {
  listViewNames,
  PIN,
  pressButtons,
  renderFitCheck,
  renderViews,
} from '../__fixtures__/testViews';

const changeModel = ({store}, changes) =>
  act(() => changeActiveModel(store, changes));

/** Saves a view for each of `viewStates`, and opens the sheet. */
async function renderSavedViews(...viewStates) {
  const app = await renderViews();
  for (const viewState of viewStates) {
    changeModel(app, viewState);
    await app.takeSnapshot();
  }
  await pressButtons('Close tools');
  return app;
}

beforeEach(() => jest.useFakeTimers());

describe('restoring a view', () => {
  test('applies its whole view state', async () => {
    const viewState = {explode: 0.5, hiddenPartIds: ['Pin'], isXray: true};
    const app = await renderSavedViews(viewState);
    changeModel(app, {explode: 0, hiddenPartIds: [], isXray: false});

    await pressButtons('Show View 1');

    expect(app.getViewState()).toMatchObject(viewState);
  });

  test('shows its fit result with its date and no verdict colour', async () => {
    jest.setSystemTime(new Date(2027, 0, 9, 12));
    const app = await renderFitCheck();
    await app.takeSnapshot();

    await pressButtons('Close tools', 'Show View 1');

    expect(screen.getByText('When saved on 9 Jan: 60.0 mm clear')).toHaveStyle({
      color: lightColors.secondaryLabel,
    });
  });

  test('steps to the next view', async () => {
    const app = await renderSavedViews({explode: 0.2}, {explode: 0.4});
    changeModel(app, {explode: 0});

    await pressButtons('Show View 1', 'Next view');

    expect(app.getViewState().explode).toBe(0.4);
  });

  test.each([
    ['one tap', []],
    ['a double tap', ['Show View 1']],
    ['a further step', ['Next view']],
  ])('is undone to the user’s state after %s', async (_name, labels) => {
    const app = await renderSavedViews({explode: 0.2}, {explode: 0.4});
    changeModel(app, {explode: 0.9});

    await pressButtons('Show View 1', ...labels, 'Undo');

    expect(app.getViewState().explode).toBe(0.9);
  });

  test('is undone to an edit made between two steps', async () => {
    const app = await renderSavedViews({explode: 0.2}, {explode: 0.4});
    await pressButtons('Show View 1');
    changeModel(app, {explode: 0.7});

    await pressButtons('Next view', 'Undo');

    expect(app.getViewState().explode).toBe(0.7);
  });

  test.each([
    ['it closes', 'Close view'],
    ['the tools open', 'Close Views'],
  ])(
    'draws its measurements, and the user’s own once %s',
    async (_name, label) => {
      const app = await renderViews();
      tapPartPoint(app, LONG_EDGE);
      await app.takeSnapshot();
      act(() => app.store.dispatch(undoTap()));
      tapPartPoint(app, SHORT_EDGE);

      await pressButtons('Close tools', 'Show View 1');
      expect(listLabelTexts()).toEqual(['40.0 mm']);

      await pressButtons(label);
      expect(listLabelTexts()).toEqual(['30.0 mm']);
    },
  );
});

describe('a view after a CAD edit', () => {
  test.each([
    ['hidden', {hiddenPartIds: ['Pin']}, /^Pin was removed in Onshape/],
    ['only shown', {}, /^1 part was removed in Onshape/],
  ])('reports a removed part that was %s', async (_name, viewState, text) => {
    const {loadParts, modelId} = await renderSavedViews(viewState);
    await loadParts(modelId, [BLOCK]);

    await pressButtons('Show View 1');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('reports a removed part that was measured', async () => {
    const app = await renderViews();
    tapPartPoint(app, LONG_EDGE);
    await app.takeSnapshot();
    await app.loadParts(app.modelId, [PIN]);

    await pressButtons('Close tools', 'Show View 1');

    expect(
      screen.getByText(/^Block was removed .* 1 measurement no longer matches/),
    ).toBeOnTheScreen();
  });

  test.each([
    ['part', {hiddenPartIds: ['Washer']}],
    ['mate', {mateValues: {'Slide:SLIDER': [0.05]}}],
  ])(
    'ignores a %s that was removed before the snapshot',
    async (_name, viewState) => {
      await renderSavedViews(viewState);

      await pressButtons('Show View 1');

      expect(screen.getByText('View restored.')).toBeOnTheScreen();
    },
  );
});

describe('the menu of a view', () => {
  test.each([
    ['moves it up', ['Move up'], ['View 2', 'View 1', 'View 3']],
    ['moves it down', ['Move down'], ['View 1', 'View 3', 'View 2']],
    ['deletes it', ['Delete', 'Delete view'], ['View 1', 'View 3']],
  ])('%s', async (_name, labels, expected) => {
    const {store} = await renderSavedViews({}, {}, {});

    await pressButtons('Options for View 2', ...labels);

    expect(listViewNames(store)).toEqual(expected);
  });

  test.each([
    ['a blank name', '  ', 'Enter a name.'],
    ['61 characters', 'x'.repeat(61), 'Use at most 60 characters.'],
  ])('rejects %s', async (_name, name, message) => {
    const {store} = await renderSavedViews({});
    await pressButtons('Options for View 1', 'Rename');

    fireEvent.changeText(screen.getByLabelText('Name'), name);
    await pressButtons('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listViewNames(store)).toEqual(['View 1']);
  });

  test('shares the captioned picture', async () => {
    const {files, sharing} = (await renderSavedViews({})).services;

    await pressButtons('Options for View 1', 'Share picture');

    const path = sharing.shareFile.mock.lastCall[0].replace('memory://', '');
    expect(await files.readText(path)).toBe('captioned picture');
  });
});

test('no report is made while its requested comments fail to load', async () => {
  const error = new AppError('cad/unavailable', '503');
  const {services} = await renderViews({
    services: {cad: {callOperation: () => Promise.reject(error)}},
  });

  await pressButtons(
    'Close tools',
    'Share a report',
    'Include open comments',
    'Share PDF',
  );

  expect(screen.getByText(/^The comments didn’t load\./)).toBeOnTheScreen();
  expect(services.printing.savePdf).not.toHaveBeenCalled();
});
