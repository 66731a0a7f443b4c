function isConditionMet(condition, valuesById) {
  if (typeof condition === 'boolean') {
    return condition;
  }
  const isChildMet = child => isConditionMet(child, valuesById);
  switch (condition.operation) {
    case 'AND':
      return condition.children.every(isChildMet);
    case 'OR':
      return condition.children.some(isChildMet);
    case 'NOT':
      return !condition.children.some(isChildMet);
    default:
      return condition.values.includes(valuesById.get(condition.parameterId));
  }
}

/**
 * Returns whether Onshape shows each of `parameters` for the form's `values`.
 * An invisible input has its default value in the conditions that follow it.
 */
export function listVisibilityFlags(parameters, values) {
  const valuesById = new Map(
    parameters.map(({id}, index) => [id, String(values[index])]),
  );
  return parameters.map(({id, defaultValue, visibility = true}) => {
    const isVisible = isConditionMet(visibility, valuesById);
    if (!isVisible) {
      valuesById.set(id, String(defaultValue));
    }
    return isVisible;
  });
}
