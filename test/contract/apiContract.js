import { describeAuthContract } from './authContract.js';
import { describeRegistrationContract } from './registrationContract.js';
import { describeResponseContract } from './responseContract.js';
import { describeSurveyContract } from './surveyContract.js';
import { describeSyncRequestContract } from './syncRequestContract.js';

/** What the app expects of the five adapters. `backend` is `{ office, createApi }`. */
export function describeApiContract(backend) {
  describeAuthContract(backend);
  describeSurveyContract(backend);
  describeResponseContract(backend);
  describeSyncRequestContract(backend);
  describeRegistrationContract(backend);
}
