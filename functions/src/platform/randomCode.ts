import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@/domain/values/code';

export const randomCode = (): string =>
  String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
