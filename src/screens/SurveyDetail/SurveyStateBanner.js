import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { describeSurveyState } from '../shared/describeSurveyState.js';
import { useSurveyRefresh } from '../shared/useSurveyRefresh.js';

function describeConsequence(t, { state, isEnded, canStart, readyVersion }) {
  if (isEnded) {
    return t('surveys.consequence.ended');
  }
  if (canStart) {
    return t('surveys.consequence.previousVersion', { version: readyVersion });
  }
  return state === 'needsFix'
    ? t('surveys.consequence.needsFix')
    : t('surveys.consequence.notReady');
}

function getTechnicalDetail({ state, error, problems }) {
  if (state === 'needsFix') {
    return problems.map(problem => problem.message).join('\n');
  }
  return state === 'failed' ? error.message : null;
}

/** Explains every state of `survey` except ready. */
export function SurveyStateBanner({ survey }) {
  const { t } = useTranslation();
  const refreshSurveys = useSurveyRefresh();
  if (survey.state === 'ready') {
    return null;
  }
  const { icon, tone, name, cause, progress, canRetry } = describeSurveyState(
    t,
    survey,
  );
  return (
    <Banner
      icon={icon}
      tone={tone}
      title={progress ? `${name} · ${progress.text}` : name}
      message={[cause, describeConsequence(t, survey)]
        .filter(Boolean)
        .join(' ')}
      detail={getTechnicalDetail(survey)}
      action={
        canRetry && {
          icon: 'refresh',
          label: t('surveys.retryDownload'),
          onPress: refreshSurveys,
        }
      }
    >
      {progress && <ProgressBar progress={progress.fraction} label={name} />}
    </Banner>
  );
}
