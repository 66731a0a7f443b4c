import {act, fireEvent, screen} from '@testing-library/react-native';

import {createCrashLog} from '../../../services/crashLog';
import {renderWithProviders} from '../../../__fixtures__/testProviders';
import {commentsReducer} from '../../comments';
import {modelReducers} from '../../models';
import {createMemoryFiles} from '../../models/__fixtures__/testFiles';
import {createElementRef} from '../../models/__fixtures__/testStore';
import {sessionReducer} from '../../session';

function createModelCache() {
  let models = ['Gear drive', 'Workbench'].map(name => ({
    modelKey: name,
    elementRef: createElementRef(name),
    sizeBytes: 24e6,
  }));
  return {
    listModels: async () => models,
    getTotalSizeBytes: async () => models.length * 24e6,
    async removeModel(modelKey) {
      models = models.filter(model => model.modelKey !== modelKey);
    },
    async clearCache() {
      models = [];
    },
  };
}

/** Renders a Settings screen for a linked user with two downloads and one crash. */
export async function renderSettings(
  Component,
  {preloadedState, services: overrides} = {},
) {
  const link = {status: 'linked', accountName: 'Ada'};
  const crashLog = createCrashLog({files: createMemoryFiles()});
  const error = new RangeError('partIndex is 17');
  // A real stack holds the checkout's path, which the log may redact.
  error.stack = 'at renderSettings (testSettings.jsx:1:1)';
  await crashLog.recordError(error);

  const {services, store} = renderWithProviders(<Component navigation={{}} />, {
    preloadedState,
    reducers: {
      comments: commentsReducer,
      ...modelReducers,
      session: sessionReducer,
    },
    services: {
      accountDeletion: {deleteAccount: jest.fn()},
      cad: {
        callOperation: () => new Promise(() => {}),
        clearRateLimit() {},
        getLink: () => link,
        removeLink: jest.fn(),
        subscribe: () => () => {},
      },
      callFunction: jest.fn(),
      clearQueries: jest.fn(),
      crashLog,
      files: createMemoryFiles(),
      modelCache: createModelCache(),
      platformSignIn: {revokeAuthorization: jest.fn(async () => {})},
      sharing: {copyText: jest.fn(async () => {}), shareFile: jest.fn()},
      ...overrides,
    },
  });
  return {...services, store};
}

export async function pressButton(label) {
  // A dialog's button comes after the row of the same name that opened it.
  const button = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function confirmAction(label, confirmLabel = label) {
  await pressButton(label);
  await pressButton(confirmLabel);
}
