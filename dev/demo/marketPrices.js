import { buildOptions, buildRule, LOCATION_LIST_ID } from './builders.js';

export const marketPrices = {
  id: 'market-prices',
  title: 'Market prices',
  description:
    'The weekly price and supply of rice. Fill in one interview for each trader.',
  questions: [
    {
      id: 'stall',
      type: 'text',
      label: 'Market and stall number',
      required: true,
      maxLength: 80,
    },
    {
      id: 'location',
      type: 'cascade',
      label: 'Where is the market?',
      required: true,
      cascadeListId: LOCATION_LIST_ID,
    },
    {
      id: 'supply',
      type: 'single',
      label: 'How much rice does the trader have today?',
      required: true,
      options: buildOptions({
        plenty: 'Plenty',
        low: 'Running low',
        none: 'None',
      }),
      skipRules: [buildRule('supply', 'equals', 'none', 'END')],
    },
    {
      id: 'price',
      type: 'number',
      label: 'What does one kilogram of medium rice cost?',
      hint: 'In rupiah, before any bargaining.',
      required: true,
      isInteger: true,
      numberMin: 1000,
      numberMax: 100000,
    },
    {
      id: 'price_change',
      type: 'number',
      label:
        'By what percentage has the wholesale price changed since last week?',
      hint: 'Use a minus sign if it has fallen.',
      numberMin: -100,
      numberMax: 500,
    },
    {
      id: 'price_board',
      type: 'photo',
      label: 'Take a photo of the price board, if there is one.',
    },
  ],
};
