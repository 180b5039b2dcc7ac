export type ImageErrorReason = 'unsupportedFormat' | 'corrupt' | 'tooManyPixels';

/** The input bytes are not a usable photo. Retrying with the same bytes fails again. */
export class ImageError extends Error {
  override readonly name = 'ImageError';

  constructor(
    readonly reason: ImageErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
