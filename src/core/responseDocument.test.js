import { buildResponseDocument } from './responseDocument.js';

const TIME = '2026-03-19T10:00:00.000Z';
const uploadedAttachment = {
  id: 'attachment',
  questionId: 'photo',
  mimeType: 'image/jpeg',
  sizeBytes: 10,
  remoteKey: 'key',
};
const response = {
  id: 'response',
  workspaceId: 'workspace',
  surveyId: 'survey',
  surveyVersion: 2,
  interviewerId: 'user',
  status: 'uploading',
  note: 'blue gate',
  startedAt: TIME,
  completedAt: TIME,
  path: ['area', 'blank', 'source', 'photo'],
  answers: {
    photo: { value: 'attachment' },
    source: { value: 'other', otherText: 'Truck' },
    blank: { value: null },
    area: { value: ['1'], labels: ['Borno'], isLeaf: true },
  },
  attachments: [{ ...uploadedAttachment, relativePath: 'a.jpg' }],
};

test('has the answers in path order, and no blank or local field', () => {
  expect(buildResponseDocument(response)).toStrictEqual({
    workspaceId: 'workspace',
    surveyId: 'survey',
    surveyVersion: 2,
    interviewerId: 'user',
    startedAt: new Date(TIME),
    completedAt: new Date(TIME),
    path: response.path,
    answers: [
      { questionId: 'area', value: ['1'] },
      { questionId: 'source', value: 'other', otherText: 'Truck' },
      { questionId: 'photo', value: 'attachment' },
    ],
    attachments: [uploadedAttachment],
  });
});

test('includes the position when there is one', () => {
  const gps = { lat: 11.5, lng: 13.7, accuracyM: 8, takenAt: TIME };
  expect(buildResponseDocument({ ...response, gps }).gps).toEqual({
    ...gps,
    takenAt: new Date(TIME),
  });
});
