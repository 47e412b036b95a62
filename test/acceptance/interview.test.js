import { act, screen, waitFor } from '@testing-library/react-native';
import { InterviewPage } from '../support/pages/InterviewPage.js';
import { ReviewPage } from '../support/pages/ReviewPage.js';
import {
  buildOptions,
  buildQuestion,
  buildRule,
} from '../support/questionBuilders.js';
import { openInterview } from './openInterview.js';

const options = buildOptions('yes', 'no');

test('acceptance 5: a skip rule jumps to Q5, and Back returns to Q1', async () => {
  await openInterview([
    buildQuestion('q1', 'single', {
      options,
      skipRules: [buildRule('q1', 'equals', 'no', 'q5')],
    }),
    ...['q2', 'q3', 'q4', 'q5'].map(id => buildQuestion(id, 'text')),
  ]);

  await InterviewPage.choose('NO');
  await InterviewPage.pressContinue();
  expect(await InterviewPage.findQuestion('Question q5')).toBeOnTheScreen();

  await InterviewPage.pressBack();
  expect(await InterviewPage.findQuestion('Question q1')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'NO' })).toBeChecked();
});

test('acceptance 6: selecting an option does not advance until Continue', async () => {
  const { phone } = await openInterview([
    buildQuestion('q1', 'single', { options }),
    buildQuestion('q2', 'text'),
  ]);

  await InterviewPage.choose('YES');
  await act(() => phone.clock.advance(60_000));
  expect(screen.getByRole('radio', { name: 'YES' })).toBeChecked();
  expect(screen.queryByText('Question q2')).toBeNull();

  await InterviewPage.pressContinue();
  expect(await InterviewPage.findQuestion('Question q2')).toBeOnTheScreen();
});

test('acceptance 7: Other needs text, and is saved with otherText', async () => {
  const { finishAndUpload } = await openInterview([
    buildQuestion('q1', 'single', { options, allowOther: true }),
  ]);

  await InterviewPage.choose('Other');
  await InterviewPage.pressContinue();
  expect(
    screen.getByRole('alert', { name: 'Type the other answer to continue.' }),
  ).toBeOnTheScreen();

  await InterviewPage.typeOtherAnswer('Water truck');
  await InterviewPage.pressContinue();
  const { answers } = await finishAndUpload();
  expect(answers).toEqual([
    { questionId: 'q1', value: 'other', otherText: 'Water truck' },
  ]);
});

test('acceptance 9: offline, the next cascade level lists only the children of the region', async () => {
  const areas = {
    id: 'areas',
    levels: ['Region', 'District'],
    nodes: [
      { id: 'n', parentId: null, label: 'North' },
      { id: 's', parentId: null, label: 'South' },
      { id: 'n1', parentId: 'n', label: 'Highland' },
      { id: 's1', parentId: 's', label: 'Delta' },
      { id: 's2', parentId: 's', label: 'Harbour' },
    ],
  };
  await openInterview(
    [buildQuestion('q1', 'cascade', { cascadeListId: 'areas' })],
    { lists: [areas], preparePhone: phone => phone.setOnline(false) },
  );

  await InterviewPage.chooseNode('Region', 'South');
  await InterviewPage.openLevel('District');

  await screen.findByRole('radio', { name: 'Delta' });
  expect(InterviewPage.getOptionLabels()).toEqual(['Delta', 'Harbour']);
});

test('acceptance 11: the photo uploads before the response, which references its remote key', async () => {
  const { phone, listResponses } = await openInterview([
    buildQuestion('q1', 'photo', { required: true }),
  ]);
  let finishUpload;
  phone.mediaStore.beforeUpload = () =>
    new Promise(resolve => {
      finishUpload = resolve;
    });

  await InterviewPage.takePhoto();
  await InterviewPage.pressContinue();
  await ReviewPage.finish(phone);
  await waitFor(() => expect(finishUpload).toBeDefined());
  expect(await listResponses()).toEqual([]);

  await act(async () => finishUpload());
  await waitFor(async () => expect(await listResponses()).toHaveLength(1));
  const [{ answers, attachments }] = await listResponses();
  const [remoteKey] = phone.mediaStore.files.keys();
  expect(attachments).toMatchObject([{ id: answers[0].value, remoteKey }]);
});
