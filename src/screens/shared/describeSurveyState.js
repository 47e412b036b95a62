import { describeError } from './describeError.js';

const APPEARANCES = {
  ready: { icon: 'clipboard-outline', tone: 'accent' },
  downloading: { icon: 'cloud-download-outline', tone: 'accent' },
  updating: { icon: 'cloud-download-outline', tone: 'accent' },
  paused: { icon: 'pause-circle-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
  needsFix: { icon: 'construct-outline', tone: 'error' },
  closed: { icon: 'lock-closed-outline', tone: 'neutral' },
  unassigned: { icon: 'person-remove-outline', tone: 'neutral' },
};

const DOWNLOAD_STATES = ['downloading', 'updating', 'paused', 'failed'];

/** The parseSurvey codes that have a cause of their own in the catalog. */
const PROBLEM_KINDS = {
  missingList: 'missingList',
  noCascadeList: 'missingList',
  noQuestions: 'noQuestions',
  tooManyQuestions: 'tooManyQuestions',
  unknownType: 'unknownType',
  unknownOperator: 'skipRule',
  unknownRuleQuestion: 'skipRule',
  unknownRuleTarget: 'skipRule',
  targetNotLater: 'skipRule',
  operatorNotAllowed: 'skipRule',
  unknownRuleOption: 'skipRule',
  invalidRuleValue: 'skipRule',
};

function describeCause(t, { state, error, problems }) {
  switch (state) {
    case 'paused':
      return t('surveys.pausedCause');
    case 'failed':
      return describeError(t, error);
    case 'needsFix':
      return t(`surveys.problem.${PROBLEM_KINDS[problems[0].code] ?? 'other'}`);
    default:
      return null;
  }
}

/** Returns how Survey list and Survey detail present the state of `survey`. */
export function describeSurveyState(t, survey) {
  const { state, progress, canStart } = survey;
  const canRetry = state === 'paused' || state === 'failed';
  const isUpdateStopped = canStart && (canRetry || state === 'needsFix');
  const hasProgress =
    DOWNLOAD_STATES.includes(state) && progress?.partCount > 0;
  return {
    ...APPEARANCES[state],
    name: isUpdateStopped
      ? t(`surveys.updateState.${state}`)
      : t(`surveys.state.${state}`),
    cause: describeCause(t, survey),
    canRetry,
    progress: hasProgress && {
      fraction: progress.completedPartCount / progress.partCount,
      text: t('surveys.parts', {
        completedCount: progress.completedPartCount,
        count: progress.partCount,
      }),
    },
    versionText: t('surveys.version', {
      version: survey.readyVersion ?? survey.version,
    }),
  };
}
