/**
 * Defines an action that may edit a space, from `reduceState(layouts, payload,
 * timestamp)`. The timestamp only fills `updatedAt`. The action creator throws
 * if its payload fails the optional `payloadSchema`.
 */
export function createEditReducer(reduceState, payloadSchema) {
  return {
    prepare: payload => ({
      payload: payloadSchema ? payloadSchema.parse(payload) : payload,
      meta: {timestamp: Date.now()},
    }),
    reducer: (layouts, {payload, meta}) =>
      reduceState(layouts, payload, meta.timestamp),
  };
}
