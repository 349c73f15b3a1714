import { HttpError } from './routing';

export function checkRange(value: number, minimum: number, maximum: number) {
  if (value < minimum || value > maximum) {
    throw new HttpError(422, 'invalid_request');
  }
}

export function checkTextLength(text: string, minimum: number, maximum: number) {
  checkRange([...text.trim()].length, minimum, maximum);
}
