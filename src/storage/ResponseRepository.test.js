import { MemoryDatabase } from '../../test/support/MemoryDatabase.js';
import { JsonDatabase } from './JsonDatabase.js';
import { ResponseRepository } from './ResponseRepository.js';

const DRAFT = {
  id: 'first',
  surveyId: 'water',
  surveyVersion: 1,
  status: 'draft',
  attachments: [],
};
const COMPLETED = {
  ...DRAFT,
  status: 'completed',
  completedAt: '2026-03-19T09:00:00.000Z',
};
const SYNCED = { ...COMPLETED, status: 'synced' };

async function openRepository() {
  const repository = new ResponseRepository(
    new JsonDatabase(new MemoryDatabase()),
  );
  await repository.open();
  return repository;
}

test('stores the newest of several overlapping saves', async () => {
  const repository = await openRepository();

  await Promise.all(
    ['a', 'ab', 'abc'].map(note => repository.saveDraft({ ...DRAFT, note })),
  );

  expect((await repository.readResponse('first')).note).toBe('abc');
});

test.each([
  ['Finish', repository => repository.completeDraft(COMPLETED), COMPLETED],
  ['Delete', repository => repository.deleteDraft('first'), null],
])(
  'rejects a save that is queued behind %s',
  async (_, closeDraft, expected) => {
    const repository = await openRepository();
    repository.saveDraft(DRAFT);
    closeDraft(repository);

    await expect(repository.saveDraft(DRAFT)).rejects.toMatchObject({
      code: 'response-closed',
    });
    expect(await repository.readResponse('first')).toEqual(expected);
  },
);

test('refuses to change a synced response', async () => {
  const repository = await openRepository();
  await repository.completeDraft(COMPLETED);
  await repository.saveSyncedResponse(SYNCED);

  await expect(
    repository.updateResponse('first', () => COMPLETED),
  ).rejects.toMatchObject({ code: 'response-closed' });
});

test('counts a response that is marked synced twice once', async () => {
  const repository = await openRepository();
  await repository.completeDraft(COMPLETED);

  await repository.saveSyncedResponse(SYNCED);
  await repository.saveSyncedResponse(SYNCED);

  expect(repository.getCounters().syncedSurveys[0].syncedCount).toBe(1);
});

test('refuses a value that Android could not read back', async () => {
  const repository = await openRepository();

  await expect(
    repository.saveDraft({ ...DRAFT, note: 'é'.repeat(1_000_000) }),
  ).rejects.toMatchObject({ code: 'value-too-large' });
});
