import {cadControl, expect, getButton, test as appTest} from './fixtures.js';
import {startWithPlacedModel} from './space.js';

/** `label` is Live, Updating or Stale. */
export function getBadge(page, label) {
  return getButton(page, `Sync status: ${label}`);
}

/** Decals are the last thing that a model downloads. */
export function waitForDecals(page) {
  return page.waitForFunction(() => {
    const scene = window.preview.getScene();
    return scene
      ?.getModelIds()
      .some(modelId => scene.getBatchedModel(modelId).decalMeshes.length > 0);
  });
}

export const test = appTest.extend({
  /** The gear drive sample, live on the desk at 1:1. */
  async gearDrive({startApp}, provideFixture) {
    const app = await startWithPlacedModel(startApp);
    const {page, cadAccount} = app;
    const {documentId} = cadAccount.documents.gearDrive;
    await waitForDecals(page);
    await expect(getBadge(page, 'Live')).toBeVisible();
    await provideFixture({
      ...app,
      documentId,
      setParameter: (name, value) =>
        cadControl.setParameter(documentId, name, value),
      injectFault: fault => cadControl.injectFault(cadAccount.id, fault),
      clearFaults: () => cadControl.clearFaults(cadAccount.id),
    });
  },
});
