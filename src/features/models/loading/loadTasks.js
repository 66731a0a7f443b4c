import {AppError} from 'dryfit-functions/shared/AppError';

import {loadDecals} from '../download/loadDecals';
import {selectLoadState} from '../state/loadStatusSlice';
import {downloadParts, streamParts} from './downloadParts';
import {LoadStatus} from './loadState';
import {downloadManifest, readCachedManifest} from './manifestFiles';
import {hasGeometry, openContent} from './modelContent';
import {showContent} from './showContent';

const SLOW_READ_MS = 1000;

function getAssets({services, modelId}) {
  return services.modelRegistry.getAssets(modelId);
}

function hasMissingParts(context) {
  return getAssets(context).missingPartIndices.length > 0;
}

function getLoadState({store, modelId}) {
  return selectLoadState(store.getState(), modelId);
}

/**
 * Shows `content` at the end of its download, in which `downloadError` occurred,
 * if any. Resolves to that error while parts are missing, and otherwise to null.
 */
async function showDownload(context, content, downloadError) {
  if (!(await showContent(context, content))) {
    throw (
      downloadError ??
      new AppError(
        'model/corrupt-export',
        `No part of model ${context.modelId} has usable geometry.`,
      )
    );
  }
  return hasMissingParts(context) ? downloadError : null;
}

async function streamContent(context, content) {
  return showDownload(context, content, await streamParts(context, content));
}

function downloadLatestManifest(context) {
  const {services, elementRef, signal} = context;
  return downloadManifest(services, elementRef, {
    knownManifest: getAssets(context)?.manifest,
    expectedMicroversionId: getLoadState(context).triggerMicroversionId,
    signal,
  });
}

/** Resolves to the ModelContent that was last shown, or to null if none can be. */
async function openCachedContent(context) {
  const manifest = await readCachedManifest(
    context.services,
    context.elementRef,
  );
  const content =
    manifest && (await openContent(context, manifest, {isFromCache: true}));
  return content && hasGeometry(content) ? content : null;
}

async function openLatestContent(context) {
  try {
    const {manifest, microversionId} = await downloadLatestManifest(context);
    const content = await openContent(context, manifest);
    return {microversionId, error: await streamContent(context, content)};
  } catch (error) {
    const isOffline =
      error.code === 'network/unreachable' &&
      !context.services.network.isOnline();
    throw isOffline
      ? new AppError('model/not-downloaded', error.message)
      : error;
  }
}

async function openModel(context) {
  // After a check, the cached copy has already failed or is known to be outdated.
  const isChecked = getLoadState(context).checkedMicroversionId !== null;
  const content = isChecked ? null : await openCachedContent(context);
  if (!content) {
    return openLatestContent(context);
  }
  await showContent(context, content);
  return {
    microversionId: content.manifest.microversionId,
    isFromCache: true,
    areMatesMissing:
      context.elementRef.kind === 'assembly' && !content.manifest.areMatesKnown,
    error: await streamContent(context, content),
  };
}

async function resumeModel(context) {
  return {error: await streamContent(context, getAssets(context).content)};
}

/** The model on screen stays until the whole download has ended. */
async function updateModel(context) {
  const {sendEvent, signal, fork} = context;
  const slowReadTimer = fork(async ({delay}) => {
    await delay(SLOW_READ_MS);
    sendEvent({type: 'updateDetected'});
  });
  const {manifest, microversionId} = await downloadLatestManifest(context);
  slowReadTimer.cancel();
  if (!manifest) {
    const result = hasMissingParts(context) ? await resumeModel(context) : {};
    return {...result, microversionId};
  }
  sendEvent({type: 'updateDetected'});
  const content = await openContent(context, manifest, {
    previousContent: getAssets(context).content,
  });
  const downloadError = await downloadParts(content, {signal});
  // The decals of unedited studios must not vanish during the swap.
  content.decalResult = await loadDecals(content.download, {
    isCacheOnly: true,
    signal,
  });
  return {
    microversionId,
    error: await showDownload(context, content, downloadError),
  };
}

/**
 * The load that each LoadStatus starts. It takes a TaskContext, and resolves to
 * the fields of a 'loadFinished' event.
 */
export const LOAD_TASKS = {
  [LoadStatus.OPENING]: openModel,
  [LoadStatus.STREAMING]: resumeModel,
  [LoadStatus.READING]: updateModel,
  [LoadStatus.UPDATING]: updateModel,
};
