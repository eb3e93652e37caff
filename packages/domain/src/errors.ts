/** An expected failure. `code` is what travels in API responses and what the app translates. */
export class CodedError extends Error {
  readonly code: string;

  constructor(code: string, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export interface ErrorResponse {
  code: string;
  message: string;
}

export function getErrorCode(error: unknown): string {
  return error instanceof CodedError ? error.code : 'unexpected';
}
