import {listPoseWrites} from './listPoseWrites';

const COMMON = {restrictedDocumentId: null, documentIds: ['first']};
const RESTRICTED = {restrictedDocumentId: 'added', documentIds: ['added']};
const VIEWPOINT = {position: [0, 1, 2], quaternion: [0, 0, 0, 1]};
const WITHOUT_POINTER = {
  modelId: null,
  partId: null,
  pointer: null,
  viewpoint: VIEWPOINT,
};

function createPoseMessage(documentId) {
  return {
    modelId: `${documentId}:workspace:element:size=5`,
    partId: 'part',
    pointer: {x: 1, y: 2, z: 3},
    viewpoint: VIEWPOINT,
  };
}

test('a pointer on a common model is one write', () => {
  const poseMessage = createPoseMessage('first');

  expect(listPoseWrites(poseMessage, [RESTRICTED, COMMON])).toEqual([
    {channel: COMMON, poseMessage},
  ]);
});

test('a pointer on a restricted model stays out of the common channel', () => {
  const poseMessage = createPoseMessage('added');

  expect(listPoseWrites(poseMessage, [RESTRICTED, COMMON])).toEqual([
    {channel: RESTRICTED, poseMessage},
    {channel: COMMON, poseMessage: WITHOUT_POINTER},
  ]);
});

test('a pointer on a model without a channel is not sent', () => {
  expect(listPoseWrites(createPoseMessage('added'), [COMMON])).toEqual([
    {channel: COMMON, poseMessage: WITHOUT_POINTER},
  ]);
});
