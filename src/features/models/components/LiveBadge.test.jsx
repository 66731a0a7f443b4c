import {act, fireEvent, screen} from '@testing-library/react-native';

import {renderWithProviders} from '../../../__fixtures__/testProviders';
import {liveStatusChanged, modelStatusChanged} from '../state/loadStatusSlice';
import {modelReducers} from '../state/reducers';
import {selectModels} from '../state/selectors';
import {addElement} from '../state/spaceThunks';
import {createElementRef} from '../__fixtures__/testStore';
import {LiveBadge} from './LiveBadge';

const READY = {state: 'ready'};
const FAILED = {state: 'failed', errorCode: 'model/corrupt-export'};

let store;

beforeEach(() => jest.useFakeTimers());

function dispatchAction(action) {
  act(() => {
    store.dispatch(action);
  });
}

/** Renders the badge for one model per status, named "Model 0" and so on. */
function renderBadge(...statuses) {
  const reducers = modelReducers;
  ({store} = renderWithProviders(<LiveBadge />, {reducers}));
  statuses.forEach((status, index) =>
    dispatchAction(dispatch => {
      const modelId = dispatch(addElement(createElementRef(`Model ${index}`)));
      dispatch(modelStatusChanged({modelId, ...status}));
    }),
  );
}

const getButton = name => screen.getByRole('button', {name});
const getBadge = () => getButton(/^Sync status/);
const getModels = () => selectModels(store.getState());

test.each([
  ['ready', 'Live'],
  ['loading', 'Updating'],
  ['updating', 'Updating'],
  ['stale', 'Stale'],
  ['failed', 'Stale'],
])('a ready model beside one that is %s shows %s', (state, expectedLabel) => {
  renderBadge(READY, {state});
  expect(getBadge()).toHaveTextContent(expectedLabel);
});

test('Updating stays long enough to be read', () => {
  renderBadge({state: 'updating'});
  dispatchAction(modelStatusChanged({modelId: getModels()[0].id, ...READY}));
  expect(getBadge()).toHaveTextContent('Updating');
  act(() => jest.advanceTimersByTime(1000));
  expect(getBadge()).toHaveTextContent('Live');
});

test('a tap gives the cause and the last check', () => {
  renderBadge({state: 'stale', errorCode: 'cad/quota-exceeded'});
  const checkedAt = new Date(2027, 0, 9, 10, 42, 5).getTime();
  dispatchAction(liveStatusChanged({checkedAt}));
  fireEvent.press(getBadge());
  expect(screen.getByText(/API quota is spent/)).toBeOnTheScreen();
  expect(screen.getByText('Last checked at 10:42:05 AM')).toBeOnTheScreen();
});

test('Retry loads a failed model again', () => {
  renderBadge(FAILED);
  fireEvent.press(getBadge());
  fireEvent.press(getButton('Retry Model 0'));
  expect(getModels()).toMatchObject([{state: 'loading'}]);
});

test('Remove takes a failed model out of the space', () => {
  renderBadge(READY, FAILED);
  fireEvent.press(getBadge());
  fireEvent.press(getButton('Remove Model 1'));
  expect(getModels()).toMatchObject([READY]);
});

test.each(['ready', 'loading', 'updating', 'stale', 'failed'])(
  '"Check now" starts a check of a model that is %s',
  state => {
    renderBadge({state});
    fireEvent.press(getBadge());
    fireEvent.press(getButton('Check now'));
    expect(getButton('Check now')).toBeBusy();
  },
);
