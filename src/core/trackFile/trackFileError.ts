export type TrackFileErrorCode =
  | 'unsupported_format'
  | 'damaged'
  | 'no_times'
  | 'no_points'
  | 'too_many_points'
  | 'too_large'
  | 'unreadable';

/** A file was refused. The app translates `code`; `message` is for developers. */
export class TrackFileError extends Error {
  constructor(
    readonly code: TrackFileErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(`${code}: ${message}`, options);
    this.name = 'TrackFileError';
  }
}

/** Runs a library's decoder, and rethrows its untyped errors with the code `damaged`. */
export function runDecoder<Result>(formatName: string, decode: () => Result): Result {
  try {
    return decode();
  } catch (error) {
    if (error instanceof TrackFileError) {
      throw error;
    }
    throw new TrackFileError('damaged', `truncated or invalid ${formatName} (${String(error)})`, {
      cause: error,
    });
  }
}
