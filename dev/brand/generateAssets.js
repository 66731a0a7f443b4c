// Writes src/assets/*.png and functions/pages/mark.svg.
// Run with `node dev/brand/generateAssets.js`.
import {writeFile} from 'node:fs/promises';
import {createMainTarget} from '../onshape/model/elements.js';
import {listPlacedParts} from '../onshape/model/listPlacedParts.js';
import {createState} from '../onshape/state/createState.js';
import {renderThumbnail} from '../onshape/thumbnails/renderThumbnail.js';
import {renderMark, renderMarkSvg} from './renderMark.js';

const ASSET_DIRECTORY = new URL('../../src/assets/', import.meta.url);
const PAGE_MARK_URL = new URL(
  '../../functions/pages/mark.svg',
  import.meta.url,
);

function renderSample(sampleKey, size) {
  const state = createState();
  const document = [...state.documents.values()].find(
    ({key}) => key === sampleKey,
  );
  const placedParts = listPlacedParts(state, createMainTarget(document));
  return renderThumbnail(placedParts, {...size, fillRatio: 0.98});
}

const assets = {
  'icon.png': renderMark({heightRatio: 0.72, background: '#0B0D12'}),
  // Android masks an adaptive icon to as little as the central 61%.
  'adaptive-icon.png': renderMark({heightRatio: 0.5}),
  'splash.png': renderMark({heightRatio: 0.9}),
  'gear-drive.png': await renderSample('gearDrive', {width: 1080, height: 840}),
  'workbench.png': await renderSample('workbench', {width: 860, height: 840}),
};

for (const [fileName, bytes] of Object.entries(assets)) {
  await writeFile(new URL(fileName, ASSET_DIRECTORY), bytes);
}
await writeFile(PAGE_MARK_URL, renderMarkSvg(0.66));
