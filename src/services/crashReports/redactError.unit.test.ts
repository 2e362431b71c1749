import { inspect } from 'node:util';

import { ApiError } from '../../domain/apiError';
import { redactError } from './redactError';

test('keeps the type and the Hermes stack frames', () => {
  const frames = '    at saveNote (address at main.jsbundle:1:5208)\n    at apply (native)';
  const error = Object.assign(new TypeError('secret'), { stack: `TypeError: secret\n${frames}` });

  expect(redactError(error).stack).toBe(`TypeError\n${frames}`);
});

test('keeps the code of an API error', () => {
  const error = new ApiError({ code: 'throttled', message: 'secret' }, 429);

  expect(redactError(error).message).toBe('ApiError throttled');
});

test.each([
  ['a message', new Error('secret@example.org')],
  ['a message line that resembles a frame', new Error('Note:\n  at bed secret 12')],
  ['a property', Object.assign(new Error(), { config: { headers: 'Bearer secret' } })],
  ['a cause', new Error('Failed', { cause: 'secret' })],
  ['a thrown string', 'secret'],
])('removes %s', (_source, error) => {
  expect(inspect(redactError(error), { depth: null })).not.toContain('secret');
});
