/**
 * An expected failure. `code` selects the text that users see, `message` is
 * for developers, and `details` holds JSON values such as `retryAfterMs`.
 */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
