import { screen } from '@testing-library/react-native';
import range from 'lodash-es/range.js';
import { pressButton, typeText } from '../support/pages/actions.js';
import { InterviewPage } from '../support/pages/InterviewPage.js';
import { buildOptions, buildQuestion } from '../support/questionBuilders.js';
import { openInterview } from './openInterview.js';

const LABEL = 'Question q';
const options = buildOptions('a', 'b', 'c');

const openQuestion = (type, fields) =>
  openInterview([buildQuestion('q', type, { required: true, ...fields })]);

describe('choice', () => {
  const manyOptions = range(259).map(index => ({
    id: `o${index}`,
    label: index === 200 ? 'Côte d’Ivoire' : `Country ${index}`,
  }));

  test('toggles multiple choices and stores them in option order', async () => {
    const { submitValues } = await openQuestion('multi', { options });
    for (const label of ['C', 'B', 'A', 'B']) {
      await InterviewPage.toggle(label);
    }
    expect(await submitValues()).toEqual([['a', 'c']]);
  });

  test('renders only part of a list of 259 options', async () => {
    await openQuestion('single', { options: manyOptions });
    expect(InterviewPage.getOptionLabels().length).toBeLessThan(40);
  });

  test('finds option 200 without accents, and lists it first on return', async () => {
    await openInterview([
      buildQuestion('q', 'single', { options: manyOptions }),
      buildQuestion('next', 'text'),
    ]);
    await typeText('Search', 'cote');
    await InterviewPage.choose('Côte d’Ivoire');
    await InterviewPage.pressContinue();
    await InterviewPage.pressBack();
    expect(screen.getAllByRole('radio')[0]).toBeChecked();
    expect(InterviewPage.getOptionLabels()[0]).toBe('Côte d’Ivoire');
  });

  test('offers Other when the search matches nothing', async () => {
    await openQuestion('single', { options: manyOptions, allowOther: true });
    await typeText('Search', 'zzz');
    expect(InterviewPage.getOptionLabels()).toEqual(['Other']);
  });

  test('shows the ids of options that share a label', async () => {
    await openQuestion('single', {
      options: ['v1', 'v2'].map(id => ({ id, label: 'Kuta' })),
    });
    expect(InterviewPage.getOptionLabels()).toEqual(['Kuta (v1)', 'Kuta (v2)']);
  });
});

describe('scale', () => {
  test('stores 0 as an answer', async () => {
    const { submitValues } = await openQuestion('scale', { scaleMin: 0 });
    await InterviewPage.choose('0');
    expect(await submitValues()).toEqual([0]);
  });

  test('clears the answer, and restores it with Undo', async () => {
    await openQuestion('scale');
    await InterviewPage.choose('4');
    await pressButton('Clear answer');
    expect(screen.getByRole('radio', { name: '4' })).not.toBeChecked();
    await pressButton('Undo');
    expect(screen.getByRole('radio', { name: '4' })).toBeChecked();
  });
});

describe('matrix', () => {
  const rows = ['Tap', 'Well'];

  test('marks a missing row until it is answered', async () => {
    const { submitValues } = await openQuestion('matrix', { options, rows });
    await InterviewPage.choose('Tap: B');
    await InterviewPage.pressContinue();
    expect(screen.getByLabelText('Well, needs an answer')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Tap, needs an answer')).toBeNull();
    await InterviewPage.choose('Well: C');
    expect(await submitValues()).toEqual([{ 0: 'b', 1: 'c' }]);
  });

  test('clears an optional row when its cell is pressed again', async () => {
    await openQuestion('matrix', { options, rows, required: false });
    await InterviewPage.choose('Tap: B');
    await InterviewPage.choose('Tap: B');
    expect(screen.getByRole('radio', { name: 'Tap: B' })).not.toBeChecked();
  });
});

describe('ranking', () => {
  test('refuses the initial order until it is kept', async () => {
    const { submitValues } = await openQuestion('ranking', { options });
    await InterviewPage.pressContinue();
    expect(screen.getByRole('alert')).toHaveTextContent(/Change the order/);
    await pressButton('Keep this order');
    expect(await submitValues()).toEqual([['a', 'b', 'c']]);
  });

  test('reorders with the arrows', async () => {
    const { submitValues } = await openQuestion('ranking', { options });
    await pressButton('Move C up');
    await pressButton('Move A down');
    expect(await submitValues()).toEqual([['c', 'a', 'b']]);
  });
});

describe('number', () => {
  test('asks which number an ambiguous text means', async () => {
    const { submitValues } = await openQuestion('number');
    await InterviewPage.submitAnswer(LABEL, '50.000');
    expect(screen.getByRole('alert')).toHaveTextContent(/Choose which number/);
    await InterviewPage.choose('50000');
    expect(await submitValues()).toEqual([50000]);
  });

  test('names the limit that the number exceeds', async () => {
    await openQuestion('number', { numberMax: 2026 });
    await InterviewPage.submitAnswer(LABEL, '2027');
    expect(screen.getByRole('alert')).toHaveTextContent(/be 2026 or less/);
  });

  test('enters a negative number with the sign button', async () => {
    const { submitValues } = await openQuestion('number', { numberMin: -40 });
    await InterviewPage.typeAnswer(LABEL, '2,5');
    await pressButton('Switch between plus and minus');
    expect(await submitValues()).toEqual([-2.5]);
  });

  test('offers neither separator nor sign for a count', async () => {
    await openQuestion('number', { numberMin: 0, isInteger: true });
    expect(screen.getByLabelText(LABEL)).toHaveProp(
      'keyboardType',
      'number-pad',
    );
    expect(screen.queryByRole('button', { name: /plus and minus/ })).toBeNull();
  });
});

describe('text', () => {
  test('keeps and counts text past the limit, and refuses it', async () => {
    await openQuestion('text', { maxLength: 3 });
    await InterviewPage.submitAnswer(LABEL, 'House');
    expect(screen.getByLabelText(LABEL)).toHaveDisplayValue('House');
    expect(screen.getByText('5 / 3')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/the limit is 3/);
  });

  test('aligns an Arabic question to the right', async () => {
    await openQuestion('text', { label: 'ما اسمك؟' });
    expect(await InterviewPage.findQuestion('ما اسمك؟')).toHaveStyle({
      textAlign: 'right',
    });
  });
});

describe('date', () => {
  test('stores the confirmed date', async () => {
    const { submitValues } = await openQuestion('date');
    await pressButton('Date: Choose a date');
    await typeText('Chosen date', '2026-03-19');
    await pressButton('Done');
    expect(screen.getByText('March 19, 2026')).toBeOnTheScreen();
    expect(await submitValues()).toEqual(['2026-03-19']);
  });

  test('stays unanswered when the picker is cancelled', async () => {
    await openQuestion('date');
    await pressButton('Date: Choose a date');
    await pressButton('Cancel');
    await InterviewPage.pressContinue();
    expect(screen.getByRole('alert')).toHaveTextContent(/Choose a date/);
  });
});

describe('cascade', () => {
  test('accepts a branch that ends before the last level', async () => {
    const nodes = [{ id: 'c', parentId: null, label: 'Capital' }];
    const { submitValues } = await openInterview(
      [buildQuestion('q', 'cascade', { cascadeListId: 'areas' })],
      { lists: [{ id: 'areas', levels: ['Region', 'District'], nodes }] },
    );
    await InterviewPage.chooseNode('Region', 'Capital');
    expect(screen.queryByRole('button', { name: /^District/ })).toBeNull();
    expect(await submitValues()).toEqual([['c']]);
  });
});
