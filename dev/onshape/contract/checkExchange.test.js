import {checkExchange} from './checkExchange.js';

const PART = {$ref: '#/components/schemas/Part'};
const PART_BODY = {content: {'application/json; qs=0.09': {schema: PART}}};

const OPEN_API = {
  paths: {
    '/parts/{wv}': {
      post: {
        parameters: [
          {in: 'path', name: 'wv', schema: {type: 'string', enum: ['w', 'v']}},
          {in: 'query', name: 'limit', schema: {type: 'integer', maximum: 20}},
        ],
        requestBody: PART_BODY,
        responses: {default: PART_BODY},
      },
    },
  },
  components: {
    schemas: {
      Part: {
        required: ['btType'],
        properties: {
          btType: {type: 'string'},
          name: {type: 'string'},
          featureData: {$ref: '#/components/schemas/BTAssemblyFeatureDataInfo'},
        },
        discriminator: {
          propertyName: 'btType',
          mapping: {Tube: '#/components/schemas/Tube'},
        },
      },
      BTAssemblyFeatureDataInfo: {properties: {name: {type: 'string'}}},
      Tube: {allOf: [PART, {properties: {bore: {type: 'number'}}}]},
    },
  },
};

function listViolations(overrides) {
  return checkExchange(OPEN_API, {
    method: 'POST',
    path: '/parts/w',
    queryEntries: [['limit', '20']],
    requestJson: {btType: 'Tube', bore: 4},
    status: 200,
    responseJson: {btType: 'Part', name: null},
    ...overrides,
  }).violations;
}

test('accepts a subtype’s field and a null', () => {
  expect(listViolations({})).toEqual([]);
});

test('accepts only the recorded fields of featureData', () => {
  const featureData = {name: 'Hinge', mateType: 'REVOLUTE', mateKind: 'BALL'};
  expect(listViolations({responseJson: {btType: 'Part', featureData}})).toEqual(
    ['response.featureData.mateKind is not in the schema'],
  );
});

test.each([
  [{method: 'GET'}, 'the endpoint is not in the schema'],
  [{path: '/parts/m'}, 'path.wv must be equal to one of the allowed values'],
  [{queryEntries: [['limit', '21']]}, 'query.limit must be <= 20'],
  [{queryEntries: [['limt', '2']]}, 'query.limt is not in the schema'],
  [{requestJson: {}}, 'request.btType is required'],
  [
    {requestJson: {btType: 'Part', bore: 4}},
    'request.bore is not in the schema',
  ],
  [{responseJson: {btType: 'Tube', bore: '4'}}, 'response.bore must be number'],
])('reports %j', (overrides, expectedViolation) => {
  expect(listViolations(overrides)).toEqual([expectedViolation]);
});
