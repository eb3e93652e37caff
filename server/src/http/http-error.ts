import { CodedError } from '@libreta/domain';

/** A refusal that is answered as `{ code, message }`. `message` must not contain user text. */
export class HttpError extends CodedError {
  readonly statusCode: number;

  constructor(statusCode: number, code: string, message: string) {
    super(code, message);
    this.statusCode = statusCode;
  }
}
