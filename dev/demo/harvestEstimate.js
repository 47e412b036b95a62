import { buildOptions } from './builders.js';

/** Belongs to the other workspace. */
export const harvestEstimate = {
  id: 'harvest-estimate',
  title: 'Harvest estimate',
  description: 'What farmers planted this season and expect to harvest.',
  questions: [
    {
      id: 'crop',
      type: 'single',
      label: 'What is the main crop on this plot?',
      required: true,
      allowOther: true,
      options: buildOptions({
        maize: 'Maize',
        rice: 'Rice',
        cassava: 'Cassava',
      }),
    },
    {
      id: 'area',
      type: 'number',
      label: 'How large is the plot, in hectares?',
      required: true,
      numberMin: 0,
      numberMax: 50,
    },
    {
      id: 'harvest_date',
      type: 'date',
      label: 'When does the farmer expect to harvest?',
    },
  ],
};
