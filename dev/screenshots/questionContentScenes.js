import {
  chooseOption,
  openInterview,
  pressContinue,
} from './interviewActions.js';
import {
  buildOptions,
  buildQuestion,
  buildRegionOptions,
} from './interviewFixtures.js';
import { pressButton } from './pageActions.js';

const LONG_LABEL = [
  'Now think about the last seven days, starting from yesterday.',
  'On how many of those days did most members of the household eat cereals, grains, roots or tubers, such as rice, pasta, bread, sorghum, millet, maize, potato, yam or cassava?',
  'Count food that was eaten at home or prepared at home and eaten elsewhere. Do not count a day on which only one person ate it, or when it was used only as a condiment.',
].join('\n\n');

const SERVICES = [
  'Drinking water',
  'Waste collection',
  'Street lighting',
  'The health post',
  'The primary school',
  'Roads and footpaths in the rainy season',
  'Public transport',
  'Electricity',
  'Mobile phone coverage',
  'The market',
  'Policing',
  'The registration of births, marriages and deaths',
];

const AGREEMENT_OPTIONS = buildOptions(
  'Very poor',
  'Poor',
  'Somewhat poor',
  'Neither good nor poor',
  'Somewhat good',
  'Good',
  'Very good',
);

export const scenes = {
  async 'content-long'(scene) {
    const { page, capture } = scene;
    await openInterview(scene, [
      buildQuestion('number', {
        label: LONG_LABEL,
        hint: 'Read the examples aloud.',
        isInteger: true,
        numberMax: 7,
      }),
      buildQuestion('number', {
        id: 'temperature',
        label: 'What temperature does the vaccine freezer show, in °C?',
        numberMin: -40,
        numberMax: 40,
      }),
      buildQuestion('scale', {
        label: 'How likely are you to recommend the service?',
        scaleMin: 0,
        scaleMax: 10,
      }),
      buildQuestion('ranking', { options: buildOptions(...SERVICES) }),
    ]);
    await capture('question');
    await page.getByRole('textbox').fill('5');
    await pressContinue(scene);
    await page.getByRole('textbox').fill('18.5');
    await pressButton(page, 'Switch between plus and minus');
    await capture('negative-number');
    await pressContinue(scene);
    await chooseOption(page, '10');
    await capture('scale');
    await pressContinue(scene);
    await capture('ranking');
  },

  async 'content-options'(scene) {
    const { page, capture } = scene;
    await openInterview(scene, [
      buildQuestion('single', {
        label: 'Where was the head of the household born?',
        options: buildRegionOptions(),
      }),
      buildQuestion('text'),
    ]);
    await pressContinue(scene);
    await capture('error');
    await page.getByRole('searchbox').fill('guinea');
    await chooseOption(page, 'Papua New Guinea');
    await capture('search');
    await pressContinue(scene);
    await pressButton(page, 'Back');
    await capture('return');
    await page.getByRole('searchbox').fill('zzz');
    await chooseOption(page, 'Other');
    await pressContinue(scene);
    await capture('no-matches');
  },

  async 'content-matrix'(scene) {
    const { page, capture } = scene;
    await openInterview(scene, [
      buildQuestion('matrix', {
        label: 'How would you rate each of these services?',
        rows: SERVICES,
        options: AGREEMENT_OPTIONS,
      }),
    ]);
    await capture('empty');
    for (const row of SERVICES.slice(0, 8)) {
      await chooseOption(page, `${row}: Good`);
    }
    await capture('scrolled');
    await pressContinue(scene);
    await capture('error');
  },

  async 'content-arabic'(scene) {
    const { app, page, capture } = scene;
    await openInterview(scene, [
      buildQuestion('single', {
        label: 'ما هو المصدر الرئيسي لمياه الشرب لهذه الأسرة؟',
        hint: 'لا تقرأ الخيارات بصوت عالٍ.',
        options: buildOptions('شبكة المياه العامة', 'بئر', 'مياه الأمطار'),
      }),
      buildQuestion('matrix', {
        label: 'كم مرة حدث ما يلي خلال الشهر الماضي؟',
        rows: ['انقطعت المياه', 'ارتفع السعر'],
        options: buildOptions('أبدًا', 'أحيانًا', 'دائمًا'),
      }),
      buildQuestion('text', { label: 'هل لديك أي ملاحظات أخرى؟' }),
    ]);
    await chooseOption(page, 'بئر');
    await capture('single');
    await pressContinue(scene);
    await capture('matrix');
    await app.answerQuestions({ matrix: { value: { 0: 'o0', 1: 'o2' } } });
    await page.getByRole('textbox').fill('المياه تصل مرتين في الأسبوع.');
    await capture('text');
    await pressContinue(scene);
    await capture('review');
  },
};
