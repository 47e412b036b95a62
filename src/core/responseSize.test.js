import { isDraftTooLarge, isResponseTooLarge } from './responseSize.js';

function buildResponse(answerCount, text) {
  const entries = Array.from({ length: answerCount }, (_, index) => [
    `question${index}`,
    { value: text },
  ]);
  return { answers: Object.fromEntries(entries), attachments: [] };
}

test('accepts 2,000 answers of 200 characters', () => {
  expect(isResponseTooLarge(buildResponse(2000, 'x'.repeat(200)))).toBe(false);
});

test('measures bytes, not characters', () => {
  expect(isResponseTooLarge(buildResponse(35, 'x'.repeat(10000)))).toBe(false);
  expect(isResponseTooLarge(buildResponse(35, '४'.repeat(10000)))).toBe(true);
});

test('a draft counts its unconfirmed input together with its answers', () => {
  const pendingInputs = { remark: { value: 'x'.repeat(200_000) } };
  const buildDraft = answerCount => ({
    ...buildResponse(answerCount, 'x'.repeat(10000)),
    pendingInputs,
  });
  expect(isDraftTooLarge(buildDraft(70))).toBe(false);
  expect(isDraftTooLarge(buildDraft(80))).toBe(true);
});
