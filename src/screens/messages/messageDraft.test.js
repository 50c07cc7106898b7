import { messageSchema, removeSentText } from './messageDraft';

test.each([
  ['only whitespace', ' \n', false],
  ['one character', 'a', true],
  ['2000 code points outside the BMP', '🔑'.repeat(2000), true],
  ['2001 characters', 'a'.repeat(2001), false],
])('a body of %s has the expected validity', (_name, body, isValid) => {
  expect(messageSchema.safeParse({ body }).success).toBe(isValid);
});

test.each([
  [' Hello \n', ''],
  ['Hello and goodbye', 'and goodbye'],
  ['Something else', 'Something else'],
])('after "Hello" is sent, the draft %j becomes %j', (draftText, expectedText) => {
  expect(removeSentText(draftText, 'Hello')).toBe(expectedText);
});
