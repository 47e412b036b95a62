const WATER_SURVEY = {
  id: 'water',
  title: 'Household water use',
  description: 'Where households get drinking water and what it costs.',
  questions: [
    { id: 'address', type: 'text', label: 'Address', required: true },
    { id: 'size', type: 'number', label: 'How many people live here?' },
  ],
};

export const scenes = {
  async 'example-sign-in'({ app, page }) {
    await app.launch();
    await page.getByText('Sign in').first().waitFor();
  },

  async 'example-survey-list'({ app, page, capture }) {
    await app.publishSurvey(WATER_SURVEY);
    await app.signIn();
    await app.dispatch('refreshSurveys');
    await capture('ready');

    await app.setDevice({ isAirplaneMode: true });
    await app.createDraft('water', { address: { value: 'House 14' } });
    await app.finishInterviews(
      'water',
      { address: { value: 'House 9' }, size: { value: '4' } },
      3,
    );
    await page.getByText('You are offline').waitFor();
    await capture('offline');
  },
};
