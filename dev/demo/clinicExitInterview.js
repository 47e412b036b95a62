import { buildOptions, buildRule, YES_NO_OPTIONS } from './builders.js';

/** CLDR region codes for groupings and test locales. */
const NON_COUNTRY_CODES = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ'];

/** Lists the countries and territories that the runtime's CLDR data names: about 259. */
function buildCountryOptions() {
  const names = new Intl.DisplayNames('en', {
    type: 'region',
    fallback: 'none',
  });
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  const isCurrent = code => new Intl.Locale(`und-${code}`).region === code;
  return letters
    .flatMap(first => letters.map(second => first + second))
    .filter(code => isCurrent(code) && !NON_COUNTRY_CODES.includes(code))
    .map(code => ({ id: code, label: names.of(code) }))
    .filter(option => option.label)
    .sort((left, right) => left.label.localeCompare(right.label, 'en'));
}

/** Opens with consent, and has the long label, the long list and the large matrix. */
export const clinicExitInterview = {
  id: 'clinic-exit-interview',
  title: 'Clinic exit interview',
  description:
    'Ask patients as they leave about waiting time, the care they received and what should change.',
  questions: [
    {
      id: 'consent',
      type: 'single',
      label: [
        'Good day. I work for Lakeside Research. We are asking people who leave this clinic about their visit, to help improve its services.',
        'The interview takes about ten minutes. We do not record your name, and the staff will not see your answers. Taking part is your choice. You may stop at any time, and this will not affect the care that you or your family receive here in the future.',
        'Do you agree to take part?',
      ].join('\n\n'),
      hint: 'Read this aloud exactly as written.',
      required: true,
      options: YES_NO_OPTIONS,
      skipRules: [buildRule('consent', 'equals', 'yes', 'age')],
    },
    {
      id: 'refusal_reason',
      type: 'single',
      label: 'Why does the patient not want to take part?',
      hint: 'Do not press for a reason.',
      required: true,
      allowOther: true,
      options: buildOptions({
        time: 'No time',
        unwell: 'Feeling too unwell',
        privacy: 'Worried about privacy',
        none: 'No reason given',
      }),
      skipRules: [
        {
          questionId: 'refusal_reason',
          operator: 'answered',
          targetQuestionId: 'END',
        },
      ],
    },
    {
      id: 'age',
      type: 'number',
      label: 'How old are you?',
      hint: 'In completed years. Interview adults only.',
      required: true,
      isInteger: true,
      numberMin: 18,
      numberMax: 110,
    },
    {
      id: 'birth_country',
      type: 'single',
      label: 'In which country or territory were you born?',
      required: true,
      options: buildCountryOptions(),
    },
    {
      id: 'language',
      type: 'single',
      label: 'ما اللغة التي تفضّل التحدث بها مع العاملين في العيادة؟',
      hint: 'Which language do you prefer to speak with the clinic staff?',
      required: true,
      allowOther: true,
      options: buildOptions({
        ar: 'العربية',
        en: 'English',
        fr: 'Français',
        id: 'Bahasa Indonesia',
      }),
    },
    {
      id: 'services',
      type: 'multi',
      label: 'Which services did you use today?',
      required: true,
      allowOther: true,
      options: buildOptions({
        consultation: 'General consultation',
        antenatal: 'Antenatal care',
        vaccination: 'Vaccination',
        laboratory: 'Laboratory test',
        pharmacy: 'Pharmacy',
      }),
      skipRules: [buildRule('services', 'includes', 'pharmacy', 'medicines')],
    },
    {
      id: 'prescription',
      type: 'single',
      label: 'Were you prescribed any medicine?',
      required: true,
      options: [...YES_NO_OPTIONS, { id: 'unsure', label: 'Not sure' }],
      skipRules: [
        buildRule('prescription', 'notEquals', 'yes', 'waiting_minutes'),
      ],
    },
    {
      id: 'medicines',
      type: 'single',
      label: 'How many of your medicines did you get here?',
      required: true,
      options: buildOptions({
        all: 'All of them',
        some: 'Some of them',
        none: 'None of them',
      }),
    },
    {
      id: 'waiting_minutes',
      type: 'number',
      label: 'How many minutes did you wait before you were seen?',
      required: true,
      isInteger: true,
      numberMin: 0,
      numberMax: 720,
    },
    {
      id: 'experience',
      type: 'matrix',
      label: 'How much do you agree with each statement about today’s visit?',
      required: true,
      rows: [
        'The clinic was easy to reach',
        'The opening hours suit me',
        'The waiting area was clean',
        'There was somewhere to sit',
        'The staff greeted me with respect',
        'I could talk without being overheard',
        'The health worker listened to me',
        'My condition was explained in words that I understood',
        'I had time to ask questions',
        'I was asked before being examined',
        'The fees were clear before I paid',
        'I know when to come back',
      ],
      options: buildOptions({
        1: 'Strongly disagree',
        2: 'Disagree',
        3: 'Slightly disagree',
        4: 'Neutral',
        5: 'Slightly agree',
        6: 'Agree',
        7: 'Strongly agree',
      }),
    },
    {
      id: 'recommendation',
      type: 'scale',
      label: 'How likely are you to recommend this clinic to a friend?',
      hint: '0 is not at all likely and 10 is extremely likely.',
      required: true,
      scaleMin: 0,
      scaleMax: 10,
      skipRules: [buildRule('recommendation', 'greaterThan', 8, 'END')],
    },
    {
      id: 'suggestion',
      type: 'text',
      label: 'What should the clinic change first?',
      hint: 'Write the answer in the patient’s own words.',
    },
  ],
};
