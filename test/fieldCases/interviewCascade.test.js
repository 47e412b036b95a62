import {
  loadCascadeChildren,
  selectCascadeNode,
} from '../../src/controllers/cascade.js';
import { findDuplicateLabels } from '../../src/core/index.js';
import { createOpenInterview } from '../support/interviewScenario.js';
import { buildQuestion } from '../support/questionBuilders.js';

const nodes = [
  { id: 'north', label: 'North' },
  { id: 'capital', label: 'Capital' },
  { id: 'hills', parentId: 'north', label: 'Hills' },
  { id: 'lakes', parentId: 'north', label: 'Lakes' },
  { id: 'ridge', parentId: 'hills', label: 'Ridge' },
  { id: 'shore', parentId: 'lakes', label: 'Shore' },
  { id: '001', parentId: 'ridge', label: 'Springfield' },
  { id: '002', parentId: 'ridge', label: 'Springfield' },
];
const levels = ['Region', 'County', 'District', 'Village'];

async function createCascadeInterview(...nodeIds) {
  const scenario = await createOpenInterview(
    [buildQuestion('area', 'cascade', { cascadeListId: 'areas' })],
    { lists: [{ id: 'areas', levels, nodes }] },
  );
  const { phone } = scenario;
  await phone.setOnline(false);
  const selectNode = (levelIndex, nodeId) =>
    phone.dispatch(
      selectCascadeNode(
        'area',
        levelIndex,
        nodes.find(({ id }) => id === nodeId),
      ),
    );
  for (const [levelIndex, nodeId] of nodeIds.entries()) {
    await selectNode(levelIndex, nodeId);
  }
  return { ...scenario, selectNode };
}

test('changing level 2 of four clears levels 3 and 4', async () => {
  const { interview, selectNode } = await createCascadeInterview(
    'north',
    'hills',
    'ridge',
    '001',
  );
  await selectNode(1, 'lakes');
  expect(interview.getInput()).toEqual({
    value: ['north', 'lakes'],
    labels: ['North', 'Lakes'],
    isLeaf: false,
  });
});

test('choosing the same node again keeps the levels below it', async () => {
  const { interview, selectNode } = await createCascadeInterview(
    'north',
    'hills',
    'ridge',
    '001',
  );
  await selectNode(1, 'hills');
  expect(interview.getInput().value).toEqual([
    'north',
    'hills',
    'ridge',
    '001',
  ]);
});

test('two villages with one label are told apart, and the chosen id is restored', async () => {
  const { phone, interview, restartAndResume } = await createCascadeInterview(
    'north',
    'hills',
    'ridge',
    '002',
  );
  await restartAndResume();

  const villages = await phone.dispatch(loadCascadeChildren('area', 'ridge'));

  expect(villages.map(({ id }) => id)).toEqual(['001', '002']);
  expect(findDuplicateLabels(villages)).toContain('Springfield');
  expect(interview.getInput().value[3]).toBe('002');
});

test('a branch that ends early is a complete answer', async () => {
  const { interview } = await createCascadeInterview('capital');
  await interview.pressContinue();
  expect(interview.getQuestionId()).toBe('END');
});

test('a node that has children is not a complete answer', async () => {
  const { interview } = await createCascadeInterview('north');
  await interview.pressContinue();
  expect(interview.getErrorCode()).toBe('cascadeIncomplete');
});

test('a choice is dropped if its parent changed while it was loading', async () => {
  const { interview, selectNode } = await createCascadeInterview('north');
  await Promise.all([selectNode(0, 'capital'), selectNode(1, 'hills')]);
  expect(interview.getInput().value).toEqual(['capital']);
});
