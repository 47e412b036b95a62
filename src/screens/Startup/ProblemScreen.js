import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { HeroHeader } from '../../components/HeroHeader.js';
import { Screen } from '../../components/Screen.js';
import { ScrollContent } from '../../components/ScrollContent.js';
import { commonStyles } from '../../theme/commonStyles.js';

/** A problem that keeps the app from opening. */
export function ProblemScreen({ footer, ...emptyStateProps }) {
  const { t } = useTranslation();
  return (
    <Screen header={<HeroHeader title={t('common.appName')} />} footer={footer}>
      <ScrollContent contentContainerStyle={commonStyles.grow}>
        <EmptyState {...emptyStateProps} />
      </ScrollContent>
    </Screen>
  );
}
