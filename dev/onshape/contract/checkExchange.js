import {findSchemaViolations} from './findSchemaViolations.js';

const JSON_SCALAR = /^(true|false|-?\d+(\.\d+)?(e[+-]?\d+)?)$/;

/** Returns the values of the `{name}` segments of `template`, or null. */
function matchPath(template, path) {
  const pattern = template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(path);
  return match && {...match.groups};
}

/** Among the matching templates, the one with the fewest variables wins. */
function findEndpoint(openApi, method, path) {
  const [endpoint] = Object.entries(openApi.paths)
    .map(([template, operations]) => ({
      template,
      operation: operations[method.toLowerCase()],
      pathValues: matchPath(template, path),
    }))
    .filter(({operation, pathValues}) => operation && pathValues)
    .sort(
      (first, second) =>
        Object.keys(first.pathValues).length -
        Object.keys(second.pathValues).length,
    );
  return endpoint;
}

function findParameterViolations(openApi, operation, location, entries) {
  const parameters = (operation.parameters ?? []).filter(
    parameter => parameter.in === location,
  );
  const values = Object.fromEntries(entries);
  return [
    ...parameters
      .filter(({name, required}) => required && !(name in values))
      .map(({name}) => `${location}.${name} is required`),
    ...entries.flatMap(([name, text]) => {
      const path = `${location}.${name}`;
      const schema = parameters.find(each => each.name === name)?.schema;
      if (!schema) {
        return [`${path} is not in the schema`];
      }
      const itemSchema = schema.items ?? schema;
      const isText = itemSchema.type === 'string' || !JSON_SCALAR.test(text);
      const value = isText ? text : JSON.parse(text);
      return findSchemaViolations(openApi, itemSchema, value, path);
    }),
  ];
}

function findBodyViolations(openApi, description, json, path) {
  if (json === undefined) {
    return [];
  }
  const [, mediaType] =
    Object.entries(description?.content ?? {}).find(([mimeType]) =>
      mimeType.startsWith('application/json'),
    ) ?? [];
  return mediaType
    ? findSchemaViolations(openApi, mediaType.schema, json, path)
    : [`${path} is JSON, which the schema does not describe`];
}

/** Checks a request and its response. Returns `{endpointName, violations}`. */
export function checkExchange(openApi, exchange) {
  const {method, path, queryEntries, requestJson, responseJson, status} =
    exchange;
  const endpoint = findEndpoint(openApi, method, path);
  if (!endpoint) {
    return {
      endpointName: `${method} ${path}`,
      violations: ['the endpoint is not in the schema'],
    };
  }
  const {template, operation, pathValues} = endpoint;
  const {requestBody, responses} = operation;
  const response = responses[status] ?? responses.default;
  // The OpenAPI document defines no error bodies.
  const successJson = status === 200 ? responseJson : undefined;
  const pathEntries = Object.entries(pathValues);
  return {
    endpointName: `${method} ${template}`,
    violations: [
      ...findParameterViolations(openApi, operation, 'path', pathEntries),
      ...findParameterViolations(openApi, operation, 'query', queryEntries),
      ...findBodyViolations(openApi, requestBody, requestJson, 'request'),
      ...findBodyViolations(openApi, response, successJson, 'response'),
      ...(status === 400 ? [`rejected: ${responseJson.message}`] : []),
    ],
  };
}
