import { buildOptions } from './builders.js';

export const schoolAttendance = {
  id: 'school-attendance',
  title: 'School attendance',
  description: 'A head count of one class on an unannounced visit.',
  status: 'closed',
  questions: [
    {
      id: 'class',
      type: 'text',
      label: 'School and class',
      required: true,
      maxLength: 80,
    },
    {
      id: 'enrolled',
      type: 'number',
      label: 'How many pupils are on the register?',
      required: true,
      isInteger: true,
      numberMin: 1,
      numberMax: 120,
    },
    {
      id: 'present',
      type: 'number',
      label: 'How many pupils are in the room?',
      hint: 'Count them yourself.',
      required: true,
      isInteger: true,
      numberMin: 0,
      numberMax: 120,
    },
    {
      id: 'absence_reasons',
      type: 'multi',
      label: 'Which reasons for absence does the teacher give?',
      allowOther: true,
      options: buildOptions({
        illness: 'Illness',
        work: 'Helping at home or at work',
        weather: 'Rain or flooding',
        fees: 'Unpaid fees',
      }),
    },
  ],
};
