import range from 'lodash-es/range.js';

export function buildOptions(...labels) {
  return labels.map((label, index) => ({ id: `o${index}`, label }));
}

const REGENCIES = [
  'Kabupaten Bandung',
  'Kabupaten Bandung Barat',
  'Kabupaten Bekasi',
  'Kabupaten Bogor',
  'Kabupaten Ciamis',
  'Kabupaten Cianjur',
  'Kabupaten Cirebon',
  'Kabupaten Garut',
  'Kabupaten Indramayu',
  'Kabupaten Subang',
  'Kota Bandung',
  'Kota Banjar',
  'Kota Bekasi',
  'Kota Depok',
];

export const AREA_LIST = {
  id: 'areas',
  levels: ['Province', 'Regency', 'Village'],
  nodes: [
    { id: '32', parentId: null, label: 'Jawa Barat' },
    { id: '33', parentId: null, label: 'Jawa Tengah' },
    ...REGENCIES.map((label, index) => ({
      id: `32.${index + 1}`,
      parentId: '32',
      label,
    })),
    ...['Cibiru', 'Sukamaju', 'Sukamaju'].map((label, index) => ({
      id: `32.11.${index + 1}`,
      parentId: '32.11',
      label,
    })),
  ],
};

/** One question of each type, keyed by the type. */
export const QUESTIONS = {
  text: { label: 'Household number or name', maxLength: 60 },
  cascade: { label: 'Where is the household?', cascadeListId: AREA_LIST.id },
  single: {
    label: 'What is the main source of drinking water for this household?',
    allowOther: true,
    options: buildOptions(
      'Piped into the home',
      'Public tap',
      'Borehole or well',
      'Rainwater',
    ),
  },
  multi: {
    label: 'How is the water treated?',
    hint: 'Do not read the options aloud.',
    allowOther: true,
    options: buildOptions('Boiled', 'Filtered', 'Chlorine or bleach added'),
  },
  date: {
    label: 'When was it last tested?',
    dateMin: '2020-01-01',
    dateMax: '2026-12-31',
  },
  scale: { label: 'How satisfied is the household with its water supply?' },
  matrix: {
    label: 'In the last month, how often did each of these happen?',
    options: buildOptions('Never', 'Rarely', 'Often', 'Always'),
    rows: [
      'The tap ran dry',
      'The water looked cloudy',
      'The queue took over 30 minutes',
      'The price went up',
    ],
  },
  ranking: {
    label: 'Which improvements matter most to the household?',
    options: buildOptions(
      'Lower price',
      'Cleaner water',
      'Shorter walk',
      'Longer opening hours',
    ),
  },
  number: {
    label: 'How much did the household spend on water last month?',
    numberMin: 0,
    numberMax: 900000,
  },
  photo: { label: 'Take a photo of the water storage container.' },
  file: { label: 'Attach the latest water bill.' },
};

/** Valid inputs for the questions before the photo, in order. */
export const INPUTS = {
  text: { value: 'House 14' },
  cascade: {
    value: ['32', '32.11', '32.11.1'],
    labels: ['Jawa Barat', 'Kota Bandung', 'Cibiru'],
    isLeaf: true,
  },
  single: { value: 'other', otherText: 'Water truck' },
  multi: { value: ['o0', 'o1'] },
  date: { value: '2026-02-19' },
  scale: { value: 4 },
  matrix: { value: { 0: 'o1', 1: 'o0', 2: 'o2', 3: 'o0' } },
  ranking: { value: ['o1', 'o0', 'o2', 'o3'] },
  number: { value: '50000' },
};

/** A required question whose id is its type. */
export function buildQuestion(type, fields) {
  return { id: type, type, required: true, ...QUESTIONS[type], ...fields };
}

/** 259 region names from the runtime's own locale data. */
export function buildRegionOptions() {
  const names = new Intl.DisplayNames('en', {
    type: 'region',
    fallback: 'none',
  });
  const letters = range(26).map(index => String.fromCharCode(65 + index));
  const codes = letters.flatMap(first => letters.map(last => first + last));
  const labels = new Set(codes.map(code => names.of(code)).filter(Boolean));
  return buildOptions(
    ...[...labels].sort((a, b) => a.localeCompare(b)).slice(0, 259),
  );
}
