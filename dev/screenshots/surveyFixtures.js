const buildQuestions = count =>
  Array.from({ length: count }, (_, index) => ({
    id: `q${index}`,
    type: 'text',
    label: `Question ${index + 1}`,
  }));

export const WATER_SURVEY = {
  id: 'water',
  title: 'Household water use',
  description:
    'Where households get drinking water, how they treat it and what it costs.',
  version: 3,
  questions: [
    { id: 'address', type: 'text', label: 'Address', required: true },
    { id: 'size', type: 'number', label: 'How many people live here?' },
  ],
};

export const CLINIC_SURVEY = {
  id: 'clinic',
  title: 'Clinic exit interview',
  questions: buildQuestions(12),
};

export const PERMIT_SURVEY = {
  id: 'permit',
  title: 'Water point inspection',
  questions: [
    { id: 'address', type: 'text', label: 'Water point' },
    { id: 'permit', type: 'file', label: 'Attach the permit.' },
  ],
};

export const MARKET_LIST = {
  id: 'markets',
  levels: ['Market'],
  chunks: Array.from({ length: 7 }, (_, index) => [
    { id: `m${index}`, parentId: null, label: `Market ${index + 1}` },
  ]),
};

export const MARKET_SURVEY = {
  id: 'market',
  title: 'Market prices',
  description: 'Weekly prices of staple foods in each market of the district.',
  questions: [
    {
      id: 'market',
      type: 'cascade',
      label: 'Market',
      cascadeListId: 'markets',
    },
  ],
};

export const buildHouseholdInputs = address => ({
  address: { value: address },
  size: { value: '4' },
});

export async function signInWithSurveys(app, surveys) {
  for (const survey of surveys) {
    await app.publishSurvey(survey);
  }
  await app.signIn();
  await app.dispatch('refreshSurveys');
}
