import { getEndpoints } from './endpoints.js';

test('uses only HTTPS without emulators', () => {
  const { sdkOrigins, functionsUrl } = getEndpoints({
    projectId: 'survey-team',
    functionsRegion: 'us-central1',
  });

  expect(sdkOrigins.filter(origin => !origin.startsWith('https://'))).toEqual(
    [],
  );
  expect(functionsUrl).toBe(
    'https://us-central1-survey-team.cloudfunctions.net',
  );
});
