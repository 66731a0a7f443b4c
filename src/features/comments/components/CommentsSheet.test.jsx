import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppError} from 'dryfit-functions/shared/AppError';

import {
  selectActiveModel,
  selectionChanged,
  selectSelection,
  viewStateApplied,
} from '../../models';
import {attemptDeferred} from '../commentsSlice';
import {
  BRACKET,
  createSavedComment,
  flushUpdates,
  getField,
  pressButton,
  renderFailedComment,
  renderSheet,
  sendComment,
  SHEET,
} from './__fixtures__/testCommentsSheet';

beforeEach(() => jest.useFakeTimers());

test('names the document as Onshape does', async () => {
  await renderSheet({documentName: 'Gear drive B'});
  expect(screen.getByText('Gear drive B')).toBeOnTheScreen();
});

describe('the list', () => {
  test('shows the author, time, state, text and part of a comment', async () => {
    await renderSheet({comments: [createSavedComment(BRACKET)]});
    expect(screen.getByRole('button', {name: /Supplier/})).toHaveTextContent(
      /Supplier10:42.*SavedWe stock 10 mm\./,
    );
    expect(screen.getByLabelText('Show Bracket L')).toHaveTextContent(
      '1Bracket L',
    );
  });

  test('shows an empty state without comments', async () => {
    await renderSheet();
    expect(screen.getByText('No comments yet')).toBeOnTheScreen();
  });

  test('reloads after a failed listing', async () => {
    const listComments = jest
      .fn(async () => ({comments: [createSavedComment()]}))
      .mockRejectedValueOnce(new AppError('cad/unavailable', 'HTTP 503'));
    await renderSheet({listComments});
    await pressButton('Reload');
    expect(screen.getByText('We stock 10 mm.')).toBeOnTheScreen();
  });

  test('tapping a comment selects its part', async () => {
    const {store} = await renderSheet({
      comments: [createSavedComment(BRACKET)],
    });
    await pressButton(/Supplier/);
    expect(selectSelection(store.getState())).toMatchObject({partId: 'M1'});
  });

  test('tapping a comment on a hidden part says that it is hidden', async () => {
    const {store} = await renderSheet({
      comments: [createSavedComment(BRACKET)],
    });
    const modelId = selectActiveModel(store.getState()).id;
    const viewState = {hiddenPartIds: ['M1']};
    act(() => store.dispatch(viewStateApplied({modelId, viewState})));
    await pressButton('Show Bracket L');
    expect(screen.getByText('Bracket L is hidden.')).toBeOnTheScreen();
  });

  test.each([
    [{partId: 'M2'}, 'Bracket L is no longer in this model.'],
    [{elementId: 'e2'}, 'Bracket L is in a tab that isn’t open in this space.'],
  ])('tapping a comment with %j shows "%s"', async (fields, expectedText) => {
    await renderSheet({
      comments: [createSavedComment({...BRACKET, ...fields})],
    });
    await pressButton(/Supplier/);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the composer', () => {
  test('turns the draft into a pending comment', async () => {
    await renderSheet();
    await sendComment('Too thin');
    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(getField()).toHaveDisplayValue('');
  });

  test('rejects blank text', async () => {
    const {getOutbox} = await renderSheet();
    await sendComment(' \n ');
    expect(screen.getByText('Write a comment first.')).toBeOnTheScreen();
    expect(getOutbox()).toEqual([]);
  });

  test('shows no error after a double tap on Send', async () => {
    await renderSheet();
    await sendComment('Too thin');
    await pressButton('Send comment');
    expect(screen.queryByText('Write a comment first.')).toBeNull();
  });

  test('accepts 2,000 characters', async () => {
    const {getOutbox} = await renderSheet();
    await sendComment('x'.repeat(2000));
    expect(getOutbox()).toHaveLength(1);
  });

  test('keeps 2,001 characters unsent and counts them', async () => {
    const {getOutbox} = await renderSheet();
    await sendComment('x'.repeat(2001));
    expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
    expect(getOutbox()).toEqual([]);
  });

  test('keeps the draft when the sheet closes', async () => {
    await renderSheet();
    fireEvent.changeText(getField(), 'Half a thou');
    screen.rerender(<></>);
    screen.rerender(SHEET);
    await flushUpdates();
    expect(getField()).toHaveDisplayValue('Half a thou');
  });

  test.each([
    ['', 'Add a comment'],
    ['Half a thou', 'Add a reply'],
  ])(
    'reopens a reply with the text "%s" as "%s"',
    async (text, placeholder) => {
      await renderSheet({comments: [createSavedComment()]});
      await pressButton('Reply');
      fireEvent.changeText(getField(), text);
      screen.rerender(<></>);
      screen.rerender(SHEET);
      await flushUpdates();
      expect(getField()).toHaveProp('placeholder', placeholder);
    },
  );

  test('attaches the selected part', async () => {
    const {getOutbox, selectBracket} = await renderSheet();
    selectBracket();
    await sendComment('Too thin');
    expect(getOutbox()).toMatchObject([BRACKET]);
  });

  test('shows "Select one" if several parts are selected', async () => {
    const {store} = await renderSheet();
    const modelId = selectActiveModel(store.getState()).id;
    act(() =>
      store.dispatch(selectionChanged({modelId, partIds: ['M1', 'M2']})),
    );
    expect(screen.getByText(/Select one/)).toBeOnTheScreen();
  });

  test('attaches nothing when the toggle is off', async () => {
    const {getOutbox, selectBracket} = await renderSheet();
    selectBracket();
    fireEvent.press(screen.getByRole('switch', {name: 'Attach selected part'}));
    await sendComment('Too thin');
    expect(getOutbox()).toMatchObject([{partId: null, partName: null}]);
  });

  test('is replaced by a notice without comment permission', async () => {
    await renderSheet({canComment: false});
    expect(screen.getByText(/don’t have permission/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Comment')).toBeNull();
  });
});

test('a comment that waits for an unconfirmed send says why', async () => {
  const {getOutbox, store} = await renderSheet();
  await sendComment('Too thin');
  const [{id}] = getOutbox();
  act(() =>
    store.dispatch(attemptDeferred({id, errorCode: 'comment/lease-held'})),
  );
  expect(screen.getByText(/hasn’t confirmed the last send/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Check now'})).toBeOnTheScreen();
});

describe('a failed comment', () => {
  test('is pending again after Retry', async () => {
    await renderFailedComment();
    await pressButton('Retry');
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  test('keeps its id through Edit and Send', async () => {
    const {getOutbox} = await renderFailedComment();
    const [{id}] = getOutbox();
    await pressButton('Edit');
    expect(getField()).toHaveDisplayValue('Too thin');
    await sendComment('Too thick');
    expect(getOutbox()).toMatchObject([
      {id, text: 'Too thick', syncState: 'pending'},
    ]);
  });

  test('leaves the current draft unchanged through Edit', async () => {
    await renderFailedComment();
    fireEvent.changeText(getField(), 'Also too short');
    await pressButton('Edit');
    await pressButton('Cancel editing');
    expect(getField()).toHaveDisplayValue('Also too short');
  });

  test('is discarded together with its replies', async () => {
    const {getOutbox} = await renderFailedComment();
    await pressButton('Reply');
    await sendComment('By 2 mm');
    await pressButton('Discard');
    await pressButton('Discard all');
    expect(getOutbox()).toEqual([]);
  });

  test('offers no Edit without comment permission', async () => {
    const {revokeCommentPermission} = await renderFailedComment();
    await revokeCommentPermission();
    expect(screen.getByText('Too thin')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Edit'})).toBeNull();
  });

  test('is discarded only after a confirmation', async () => {
    const {getOutbox} = await renderFailedComment();
    await pressButton('Discard');
    expect(getOutbox()).toHaveLength(1);
    await pressButton('Discard comment');
    expect(getOutbox()).toEqual([]);
  });
});
