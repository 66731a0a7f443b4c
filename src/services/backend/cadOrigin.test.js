import {createLinkedClient, createTokens} from './__fixtures__/testCadClient';

const cadOrigin = 'https://acme.example.test';

async function createEnterpriseClient() {
  const client = await createLinkedClient();
  client.backend.linkCad = async () => ({
    ...createTokens(1),
    accountName: 'Ada',
    cadOrigin,
  });
  await client.cad.completeLink('grant');
  return client;
}

test('sends the linked cadOrigin after a restart', async () => {
  const {backend, restoreClient} = await createEnterpriseClient();
  await (await restoreClient()).callOperation('listDocuments', {});
  expect(backend.cadProxy.mock.lastCall[0]).toMatchObject({cadOrigin});
});

test('keeps cadOrigin through a refresh', async () => {
  const {backend, cad} = await createEnterpriseClient();
  backend.isAccessTokenExpired = true;
  await cad.callOperation('listDocuments', {});
  expect(backend.refreshCad.mock.lastCall[0]).toMatchObject({cadOrigin});
  expect(backend.cadProxy.mock.lastCall[0]).toMatchObject({cadOrigin});
});

test('a link without cadOrigin adopts the one that a refresh returns', async () => {
  const {backend, cad} = await createLinkedClient();
  backend.generation = 2;
  backend.refreshCad.mockResolvedValue({...createTokens(2), cadOrigin});
  await cad.callOperation('listDocuments', {});
  expect(backend.cadProxy.mock.lastCall[0]).toMatchObject({cadOrigin});
});
