import { parseJson } from './parseJson';

test('the error for invalid JSON does not quote the text', () => {
  expect(() => parseJson('Gate 4417', 'message.content')).toThrow(
    new SyntaxError('message.content is not valid JSON (9 characters)'),
  );
});
