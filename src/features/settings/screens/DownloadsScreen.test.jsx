import {act, screen} from '@testing-library/react-native';

import {invalidateDownloads} from '../../models';
import {confirmAction, renderSettings} from '../__fixtures__/testSettings';
import {DownloadsScreen} from './DownloadsScreen';

beforeEach(() => jest.useFakeTimers());

test('removes one download', async () => {
  await renderSettings(DownloadsScreen);
  await confirmAction('Remove Gear drive', 'Remove');
  await screen.findByText('1 model · 24 MB');
  expect(screen.queryByText('Gear drive')).toBeNull();
});

test('opens covered, so that a double tap opens no model', async () => {
  await renderSettings(DownloadsScreen);
  expect(
    screen.getByTestId('touch-blocker', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
  await screen.findByLabelText('Open Gear drive');
});

test('the total follows an eviction under another screen', async () => {
  const {modelCache, queryClient} = await renderSettings(DownloadsScreen);
  await screen.findByText('2 models · 48 MB');
  await modelCache.removeModel('Workbench');
  await act(() => invalidateDownloads(queryClient));
  expect(await screen.findByText('1 model · 24 MB')).toBeOnTheScreen();
});

test('marks a partly downloaded model', async () => {
  const {modelCache, queryClient} = await renderSettings(DownloadsScreen);
  await screen.findByText('2 models · 48 MB');
  const [model] = await modelCache.listModels();
  modelCache.listModels = async () => [{...model, isPartial: true}];
  await act(() => invalidateDownloads(queryClient));
  expect(await screen.findByText(/^Incomplete · 24 MB/)).toBeOnTheScreen();
});

test('offers no Open while the CAD link is expired', async () => {
  const link = {status: 'expired'};
  const cad = {
    callOperation: () => new Promise(() => {}),
    getLink: () => link,
    subscribe: () => () => {},
  };
  await renderSettings(DownloadsScreen, {services: {cad}});
  await screen.findByLabelText('Remove Gear drive');
  expect(screen.queryByLabelText('Open Gear drive')).toBeNull();
});

test('removes all downloads', async () => {
  await renderSettings(DownloadsScreen);
  await confirmAction('Remove all downloads', 'Remove all');
  expect(await screen.findByText('No downloaded models')).toBeOnTheScreen();
});
