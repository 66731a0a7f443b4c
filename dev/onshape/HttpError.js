/** An error that the stand-in sends in Onshape's error body format. */
export class HttpError extends Error {
  constructor(status, message) {
    super(message);
    this.status = status;
  }
}

export function createAccessError() {
  return new HttpError(
    403,
    'Resource does not exist, or you do not have permission to access it.',
  );
}

/** Parses `value` with a zod schema and throws status 400 on a mismatch. */
export function parseInput(schema, value) {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    throw new HttpError(400, `Illegal argument ${path.join('.')}: ${message}`);
  }
  return result.data;
}
