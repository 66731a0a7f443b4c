import {z} from 'zod';
import {cadIdSchema, revisionSchema} from '../../shared/cadSchemas.js';
import {encodePath, encodeRevisionPath} from '../encodePath.js';
import {parseResponse} from '../onshape/parseResponse.js';
import {parseVisibility} from '../onshape/parseVisibility.js';

export const parametersSchema = revisionSchema.extend({elementId: cadIdSchema});

const configurationSchema = z.object({
  configurationParameters: z.array(
    z.looseObject({
      btType: z.string(),
      parameterId: z.string(),
      parameterName: z.string(),
    }),
  ),
});

const optionSchema = z
  .object({option: z.string(), optionName: z.string()})
  .transform(({option, optionName}) => ({value: option, name: optionName}));

const rangeSchema = z.object({
  defaultValue: z.number(),
  minValue: z.number(),
  maxValue: z.number(),
  units: z.string().default(''),
});

const SCHEMA_BY_PARAMETER_TYPE = {
  'BTMConfigurationParameterEnum-105': z
    .object({defaultValue: z.string(), options: z.array(optionSchema)})
    .transform(fields => ({kind: 'enum', ...fields})),
  'BTMConfigurationParameterBoolean-2550': z
    .object({defaultValue: z.boolean()})
    .transform(fields => ({kind: 'boolean', ...fields})),
  'BTMConfigurationParameterString-872': z
    .object({defaultValue: z.string()})
    .transform(fields => ({kind: 'string', ...fields})),
  'BTMConfigurationParameterQuantity-1826': z
    .object({rangeAndDefault: rangeSchema, quantityType: z.string().optional()})
    .transform(({rangeAndDefault, quantityType}) => ({
      kind: 'quantity',
      isInteger: quantityType === 'INTEGER',
      ...rangeAndDefault,
    })),
};

/**
 * Returns an element's configuration inputs as `{id, name, kind,
 * defaultValue}`. An enum adds `options`; a quantity adds `minValue`,
 * `maxValue`, `units` and `isInteger`. An input that Onshape never shows is left
 * out, and one that depends on other inputs adds `visibility`.
 */
export async function getConfiguration({onshape, parameters}) {
  const body = await onshape.getJson(
    `/elements${encodeRevisionPath(parameters)}` +
      encodePath`/e/${parameters.elementId}/configuration`,
  );
  const {configurationParameters} = parseResponse(configurationSchema, body);
  const inputs = configurationParameters
    .filter(({btType}) => btType in SCHEMA_BY_PARAMETER_TYPE)
    .map(parameter => ({
      id: parameter.parameterId,
      name: parameter.parameterName,
      condition: parameter.visibilityCondition,
      ...parseResponse(SCHEMA_BY_PARAMETER_TYPE[parameter.btType], parameter),
    }));
  return {
    parameters: inputs
      .map(({condition, ...input}) => {
        const visibility = parseVisibility(condition, inputs);
        return visibility === true ? input : {...input, visibility};
      })
      .filter(({visibility}) => visibility !== false),
  };
}
