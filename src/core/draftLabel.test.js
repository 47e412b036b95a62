import {
  buildParsedSurvey,
  buildQuestion,
  buildRule,
} from '../../test/support/questionBuilders.js';
import { buildDraftLabel } from './draftLabel.js';

const survey = buildParsedSurvey([
  buildQuestion('area', 'cascade', {
    cascadeListId: 'list',
    skipRules: [buildRule('area', 'equals', 'camp', 'END')],
  }),
  buildQuestion('name', 'text'),
  buildQuestion('remark', 'text'),
]);
const buildLabel = (answers, pendingInputs = {}) =>
  buildDraftLabel(survey, { answers, pendingInputs });

test('joins the first text and the lowest location level', () => {
  const label = buildLabel({
    area: { value: ['1', '2'], labels: ['Borno', 'Bama'] },
    name: { value: ' House\n14 ' },
    remark: { value: 'Busy' },
  });
  expect(label).toBe('House 14 · Bama');
});

test('uses text that is not confirmed yet', () => {
  expect(buildLabel({}, { name: { value: 'Hou' } })).toBe('Hou');
});

test('ignores an answer that is off the path', () => {
  const label = buildLabel({
    area: { value: ['camp'], labels: ['Camp'] },
    name: { value: 'House 14' },
  });
  expect(label).toBe('Camp');
});

test('shortens a long text between characters', () => {
  const label = buildLabel({ name: { value: '𞥔'.repeat(100) } });
  expect(label).toBe(`${'𞥔'.repeat(60)}…`);
});
