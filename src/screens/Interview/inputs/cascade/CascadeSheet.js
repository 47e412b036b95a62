import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/Banner.js';
import { LoadingState } from '../../../../components/LoadingState.js';
import { Sheet } from '../../../../components/Sheet.js';
import { loadCascadeChildren } from '../../../../controllers/cascade.js';
import { useThunkResult } from '../../../../hooks/useThunkResult.js';
import { NodeList } from './NodeList.js';

/** Lists the children of `parentId`, or the first level when it is null. */
export function CascadeSheet({
  questionId,
  level,
  parentId,
  parentLabel,
  selectedId,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const loadChildren = useCallback(
    nodeId => loadCascadeChildren(questionId, nodeId),
    [questionId],
  );
  const children = useThunkResult(loadChildren, parentId);

  return (
    <Sheet
      isTall
      title={level}
      subtitle={parentLabel && t('interview.cascade.within', { parentLabel })}
      onClose={onClose}
    >
      {children.isLoading && <LoadingState />}
      {children.error && (
        <Banner
          tone="error"
          title={t('interview.cascade.loadFailed')}
          detail={children.error.message}
          action={{ label: t('common.retry'), onPress: children.reload }}
        />
      )}
      {children.data && (
        <NodeList
          nodes={children.data}
          selectedId={selectedId}
          onSelect={onSelect}
        />
      )}
    </Sheet>
  );
}
