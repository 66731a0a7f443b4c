const ALWAYS_HIDDEN_TYPE = 'BTParameterVisibilityAlwaysHidden-176';

/** Returns the enum values from `start` to `end`, in the order of `options`. */
function listRangeValues({options = []}, {start, end}) {
  const values = options.map(option => option.value);
  return values.slice(values.indexOf(start), values.indexOf(end) + 1);
}

/** An input that is never shown keeps its default, so the result is a constant. */
function createComparison({id, condition, defaultValue}, values) {
  return condition?.btType === ALWAYS_HIDDEN_TYPE
    ? values.includes(String(defaultValue))
    : {parameterId: id, values};
}

/**
 * Converts the `visibilityCondition` of a configuration input to a boolean,
 * `{parameterId, values}` or `{operation, children}`. `parameters` are the
 * element's inputs. A condition that is absent or not understood gives true.
 */
export function parseVisibility(condition, parameters) {
  const {btType, parameterId, value, optionRange, operation, children} =
    condition ?? {};
  if (btType === ALWAYS_HIDDEN_TYPE) {
    return false;
  }
  if (['AND', 'OR', 'NOT'].includes(operation) && children?.length > 0) {
    return {
      operation,
      children: children.map(child => parseVisibility(child, parameters)),
    };
  }
  const source = parameters.find(({id}) => id === parameterId);
  if (source && btType === 'BTParameterVisibilityOnEqual-180') {
    return createComparison(source, [String(value)]);
  }
  if (source && optionRange) {
    return createComparison(source, listRangeValues(source, optionRange));
  }
  return true;
}
