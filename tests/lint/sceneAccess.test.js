import {ESLint} from 'eslint';

const RULE_ID = 'no-restricted-syntax';
const FEATURE_PATH = 'src/features/inspection/example.js';

const eslint = new ESLint({ruleFilter: ({ruleId}) => ruleId === RULE_ID});

async function listViolatedRules(code, filePath) {
  const [{messages}] = await eslint.lintText(code, {filePath});
  return messages.map(message => message.ruleId);
}

test.each([
  'batchedModel.setSectionPlane(null);',
  'assets?.batchedModel?.setXray(true);',
  'scene.getBatchedModel(id).setPartTints(tints);',
  'scene.setModels([]);',
  'draw(scene.viewMode);',
  'controller.scene.cameraRig.getUncoveredArea();',
  'scene.getModelNode(id);',
  'const {camera} = scene;',
])('a feature may not contain %s', async code => {
  expect(await listViolatedRules(code, FEATURE_PATH)).toEqual([RULE_ID]);
});

test('a feature may call a query of the scene', async () => {
  expect(
    await listViolatedRules('scene.pickPart(1, 2);', FEATURE_PATH),
  ).toEqual([]);
});

test('connectStore may set the models', async () => {
  expect(
    await listViolatedRules(
      'scene.setModels([]);',
      'src/features/space/scene/connectStore.js',
    ),
  ).toEqual([]);
});
