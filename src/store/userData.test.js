import {createTestStorage} from './__fixtures__/testStorage';
import {finishPendingDeletions, setDeletionPending} from './userData';

/** Services with data of `ada` and `bob`, after `ada` began a deletion. */
async function createInterruptedDeletion() {
  const removeDirectory = jest.fn();
  const removeLink = jest.fn();
  const services = {
    keyValueStorage: createTestStorage({
      'dryfit/ada/pins/1': '{}',
      'dryfit/bob/pins/1': '{}',
    }),
    crashLog: {clearEntries: jest.fn()},
    createFileStore: directory => ({
      removePath: () => removeDirectory(directory),
    }),
    createUserBackend: userId => ({
      cad: {removeLink: () => removeLink(userId)},
    }),
  };
  await setDeletionPending(services, 'ada', true);
  return {services, removeDirectory, removeLink};
}

test('erases the records, files and CAD link of that user only', async () => {
  const {services, removeDirectory, removeLink} =
    await createInterruptedDeletion();
  await finishPendingDeletions(services);
  expect(await services.keyValueStorage.getAllKeys()).toEqual([
    'dryfit/bob/pins/1',
  ]);
  expect(removeDirectory.mock.calls).toEqual([['users/ada']]);
  expect(removeLink.mock.calls).toEqual([['ada']]);
});

test('erases nothing once the deletion is no longer pending', async () => {
  const {services, removeDirectory} = await createInterruptedDeletion();
  await setDeletionPending(services, 'ada', false);
  await finishPendingDeletions(services);
  expect(removeDirectory).not.toHaveBeenCalled();
});

test('repeats an erase that failed', async () => {
  const {services, removeDirectory} = await createInterruptedDeletion();
  removeDirectory.mockRejectedValueOnce(new Error('EIO'));
  await expect(finishPendingDeletions(services)).rejects.toThrow('EIO');
  await finishPendingDeletions(services);
  expect(removeDirectory).toHaveBeenCalledTimes(2);
});
