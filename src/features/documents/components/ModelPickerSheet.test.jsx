import {act, fireEvent, screen} from '@testing-library/react-native';

import {renderBrowsing} from '../__fixtures__/testBrowsing';
import {ModelPickerSheet} from './ModelPickerSheet';

async function openDocumentInSheet(openModelNames) {
  const onClose = jest.fn();
  const context = renderBrowsing(ModelPickerSheet, {props: {onClose}});
  context.openModels(openModelNames);
  fireEvent.press(await screen.findByLabelText('Open Gear drive'));
  await screen.findByLabelText('Open Brackets');
  return {...context, onClose};
}

test('a tap adds the element and closes the sheet', async () => {
  const {listOpenRefs, onClose} = await openDocumentInSheet(['Motor']);
  fireEvent.press(screen.getByLabelText('Open Brackets'));
  expect(listOpenRefs()).toMatchObject([{name: 'Motor'}, {name: 'Brackets'}]);
  expect(onClose).toHaveBeenCalled();
});

test('a document opens covered, so that a double tap adds no element', async () => {
  renderBrowsing(ModelPickerSheet);
  fireEvent.press(await screen.findByLabelText('Open Gear drive'));
  expect(
    screen.getByTestId('touch-blocker', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
  await screen.findByLabelText('Open Brackets');
});

test('stays open when a fifth model is rejected', async () => {
  const {onClose} = await openDocumentInSheet(['A', 'B', 'C', 'D']);
  fireEvent.press(screen.getByLabelText('Add Brackets to space'));
  expect(screen.getByText('Remove a model first.')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('Android’s back button returns to the documents', async () => {
  const {backButton} = await openDocumentInSheet([]);
  const [handleBack] = backButton.subscribe.mock.lastCall;
  act(handleBack);
  expect(await screen.findByLabelText('Open Workbench')).toBeOnTheScreen();
});
