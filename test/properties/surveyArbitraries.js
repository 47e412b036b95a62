import fc from 'fast-check';
import {
  buildOptions,
  buildQuestion,
  buildRule,
} from '../support/questionBuilders.js';

export const SEED = 20260319;

const QUESTION_IDS = ['constructor', 'b', '7', 'a/b', 'toString', 'f'];

/**
 * For each type: its fields, rule conditions, and inputs as `[input, value]`.
 * `value` is what Continue must confirm, and is absent for an invalid input.
 */
export const QUESTION_TEMPLATES = {
  single: {
    fields: { options: buildOptions('a', 'b'), allowOther: true },
    conditions: [
      ['equals', 'a'],
      ['notEquals', 'b'],
    ],
    inputs: [
      [{ value: 'a' }, 'a'],
      [{ value: 'b' }, 'b'],
      [{ value: 'other', otherText: 'Truck' }, 'other'],
      [{ value: 'other', otherText: ' ' }],
    ],
  },
  multi: {
    fields: { options: buildOptions('a', 'b') },
    conditions: [
      ['includes', 'a'],
      ['equals', 'b'],
    ],
    inputs: [
      [{ value: ['b', 'a'] }, ['a', 'b']],
      [{ value: ['b'] }, ['b']],
    ],
  },
  number: {
    fields: { numberMin: 0, numberMax: 5000 },
    conditions: [
      ['greaterThan', 2],
      ['lessThan', 1],
    ],
    inputs: [
      [{ value: '0' }, 0],
      [{ value: '2,5' }, 2.5],
      [{ value: '1.234', chosenNumber: 1.234 }, 1.234],
      [{ value: '1,500' }],
      [{ value: '-1' }],
    ],
  },
  text: {
    fields: { maxLength: 5 },
    conditions: [
      ['equals', 'YES'],
      ['answered', null],
    ],
    inputs: [
      [{ value: 'yes' }, 'yes'],
      [{ value: 'no' }, 'no'],
      [{ value: 'too long' }],
    ],
  },
  photo: { fields: {}, conditions: [['answered', null]], inputs: [] },
};

const questionSpec = fc.record({
  type: fc.constantFrom(...Object.keys(QUESTION_TEMPLATES)),
  required: fc.boolean(),
  ruleSeeds: fc.array(fc.tuple(fc.nat(), fc.nat(), fc.nat()), { maxLength: 2 }),
});

export function pickItem(items, seed) {
  return items[seed % items.length];
}

function buildQuestions(specs) {
  const ids = QUESTION_IDS.slice(0, specs.length);
  return specs.map(({ type, required, ruleSeeds }, index) => {
    const skipRules = ruleSeeds.map(
      ([sourceSeed, conditionSeed, targetSeed]) => {
        const sourceIndex = sourceSeed % (index + 1);
        const { conditions } = QUESTION_TEMPLATES[specs[sourceIndex].type];
        const target = pickItem([...ids.slice(index + 1), 'END'], targetSeed);
        return buildRule(
          ids[sourceIndex],
          ...pickItem(conditions, conditionSeed),
          target,
        );
      },
    );
    const { fields } = QUESTION_TEMPLATES[type];
    return buildQuestion(ids[index], type, { ...fields, required, skipRules });
  });
}

/** The questions of a valid survey with random forward skip rules. */
export const questionsArbitrary = fc
  .array(questionSpec, { minLength: 3, maxLength: QUESTION_IDS.length })
  .map(buildQuestions);
