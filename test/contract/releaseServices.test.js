// The app on the release PushService and MediaStore, which other tests replace.
import { MediaStore } from '../../src/api/MediaStore.js';
import { PushService } from '../../src/api/PushService.js';
import { selectSurvey } from '../../src/redux/surveySelectors.js';
import {
  buildPhotoQuestions,
  conductInterview,
} from '../support/interviews.js';
import { createSignedInPhone, WORKSPACE_ID } from '../support/scenario.js';

function createServices(services) {
  return {
    pushService: new PushService({ ...services, platform: 'android' }),
    mediaStore: new MediaStore({
      responseApi: services.responseApi,
      transport: async () => ({ status: 200, text: '' }),
    }),
  };
}

test("a response refers to its photo by the owner's key", async () => {
  const { phone, userId, listResponses } = await createSignedInPhone({
    questions: buildPhotoQuestions(1),
    createServices,
  });

  const responseId = await conductInterview(phone);

  expect(await listResponses()).toMatchObject([
    {
      attachments: [
        { remoteKey: `${WORKSPACE_ID}/${userId}/${responseId}/photo1` },
      ],
    },
  ]);
});

test('an open app downloads a new assignment within 60 s', async () => {
  const { phone, publishSurvey } = await createSignedInPhone({
    permissions: { notifications: 'allowed' },
    createServices,
  });
  await publishSurvey({ id: 'market' });

  await phone.clock.advance(60_000);

  expect(phone.select(selectSurvey, 'market').state).toBe('ready');
});
