import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/Banner.js';
import { LoadingState } from '../../../../components/LoadingState.js';
import { Sheet } from '../../../../components/Sheet.js';
import { NodeList } from './NodeList.js';

/** Lists the nodes of one level. `nodesResult` is from `useThunkResult`. */
export function CascadeSheet({
  level,
  parentLabel,
  nodesResult,
  selectedId,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();

  return (
    <Sheet
      isTall
      title={level}
      subtitle={parentLabel && t('interview.cascade.within', { parentLabel })}
      onClose={onClose}
    >
      {nodesResult.isLoading && <LoadingState />}
      {nodesResult.error && (
        <Banner
          tone="error"
          title={t('interview.cascade.loadFailed')}
          detail={nodesResult.error.message}
          action={{ label: t('common.retry'), onPress: nodesResult.reload }}
        />
      )}
      {nodesResult.data && (
        <NodeList
          nodes={nodesResult.data}
          selectedId={selectedId}
          onSelect={onSelect}
        />
      )}
    </Sheet>
  );
}
