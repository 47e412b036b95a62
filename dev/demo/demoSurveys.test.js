import { computePath, getQuestion, parseSurvey } from '../../src/core/index.js';
import { clinicExitInterview } from './clinicExitInterview.js';
import { harvestEstimate } from './harvestEstimate.js';
import { householdWaterUse } from './householdWaterUse.js';
import { marketPrices } from './marketPrices.js';
import { schoolAttendance } from './schoolAttendance.js';

const SURVEYS = [
  clinicExitInterview,
  harvestEstimate,
  householdWaterUse,
  marketPrices,
  schoolAttendance,
];

test.each(SURVEYS)('$title is a valid survey', definition => {
  expect(parseSurvey(definition).errors).toEqual([]);
});

test('the surveys together use all six operators', () => {
  const operators = SURVEYS.flatMap(survey => survey.questions)
    .flatMap(question => question.skipRules ?? [])
    .map(rule => rule.operator);
  expect(new Set(operators).size).toBe(6);
});

test('the water survey has all eleven types on one path', () => {
  const { survey } = parseSurvey(householdWaterUse);
  const path = computePath(survey, { spending: { value: 50000 } });
  expect(new Set(path.map(id => getQuestion(survey, id).type)).size).toBe(11);
});

test('a refusal of consent leads to its reason and then ends', () => {
  const { survey } = parseSurvey(clinicExitInterview);
  const answers = {
    consent: { value: 'no' },
    refusal_reason: { value: 'time' },
  };
  expect(computePath(survey, answers)).toEqual(['consent', 'refusal_reason']);
});
