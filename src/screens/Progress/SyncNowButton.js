import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { syncNow } from '../../controllers/sync.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { selectTotalCounts } from '../../redux/responsesSlice.js';
import { selectSyncStatus } from '../../redux/syncSlice.js';
import { countUnsynced } from '../shared/responseCounts.js';
import { useReportedAction } from '../shared/useReportedAction.js';

const SYNC = {
  createThunk: syncNow,
  selectIsComplete: state =>
    !selectSyncStatus(state).lastError &&
    countUnsynced(selectTotalCounts(state)) === 0,
  getMessageKey: outcome => `progress.outcome.${outcome}`,
};

export function SyncNowButton() {
  const { t } = useTranslation();
  const sync = useAsyncAction(useReportedAction(SYNC));
  return (
    <Button
      icon="sync"
      label={t('progress.syncNow')}
      isLoading={sync.isRunning}
      onPress={sync.run}
    />
  );
}
