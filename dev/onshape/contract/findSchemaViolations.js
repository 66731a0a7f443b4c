import Ajv from 'ajv';

const ajv = new Ajv({strict: false, validateFormats: false});

// The fields of `featureData` in recorded assembly definitions. The schema lists only `name`.
const RECORDED_FEATURE_PROPERTIES = {
  mateConnectorCS: {type: 'object'},
  mateLimits: {type: 'object'},
  mateType: {type: 'string'},
  matedEntities: {type: 'array', items: {type: 'object'}},
  mates: {type: 'array', items: {type: 'object'}},
  occurrence: {type: 'array', items: {type: 'string'}},
  occurrences: {type: 'array', items: {type: 'object'}},
  relationLength: {type: 'number'},
  relationRatio: {type: 'number'},
  relationType: {type: 'string'},
  reverseDirection: {type: 'boolean'},
};

function resolveReference(openApi, schema) {
  const name = schema.$ref?.split('/').at(-1);
  return name ? openApi.components.schemas[name] : schema;
}

/** Returns `schema`, its `allOf` ancestors and the subtypes that `value` names. */
function listApplicableSchemas(openApi, schema, value) {
  const schemas = new Set([schema]);
  for (const {allOf = [], discriminator} of schemas) {
    const subtype = discriminator?.mapping?.[value[discriminator.propertyName]];
    for (const related of subtype ? [...allOf, {$ref: subtype}] : allOf) {
      schemas.add(resolveReference(openApi, related));
    }
  }
  return [...schemas];
}

function findObjectViolations(openApi, schema, value, path) {
  const schemas = listApplicableSchemas(openApi, schema, value);
  const isFeatureData =
    schema === openApi.components?.schemas.BTAssemblyFeatureDataInfo;
  const properties = Object.assign(
    {},
    isFeatureData ? RECORDED_FEATURE_PROPERTIES : {},
    ...schemas.map(each => each.properties),
  );
  const missingNames = schemas
    .flatMap(({required = []}) => required)
    .filter(name => !(name in value));
  return [
    ...missingNames.map(name => `${path}.${name} is required`),
    ...Object.entries(value).flatMap(([name, field]) => {
      const fieldSchema = properties[name] ?? schema.additionalProperties;
      return fieldSchema
        ? findSchemaViolations(openApi, fieldSchema, field, `${path}.${name}`)
        : [`${path}.${name} is not in the schema`];
    }),
  ];
}

/**
 * Returns a message for each way in which `value` departs from an OpenAPI
 * schema. Onshape's schemas allow any extra field, so a misspelt name would
 * pass; here it does not. Null always passes: real bodies are full of nulls
 * although no field is marked nullable.
 */
export function findSchemaViolations(openApi, schemaOrReference, value, path) {
  const schema = resolveReference(openApi, schemaOrReference);
  if (value === null) {
    return [];
  }
  if (schema.type === 'array') {
    return Array.isArray(value)
      ? value.flatMap(item =>
          findSchemaViolations(openApi, schema.items, item, `${path}[]`),
        )
      : [`${path} must be array`];
  }
  if (schema.properties || schema.allOf || schema.additionalProperties) {
    return typeof value === 'object' && !Array.isArray(value)
      ? findObjectViolations(openApi, schema, value, path)
      : [`${path} must be object`];
  }
  // Onshape declares a field of any type as a bare object.
  if (schema.type === 'object' || ajv.validate(schema, value)) {
    return [];
  }
  return [ajv.errorsText(ajv.errors, {dataVar: path})];
}
