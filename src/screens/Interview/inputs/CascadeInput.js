import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '../../../components/toast.js';
import {
  loadCascadeChildren,
  selectCascadeNode,
} from '../../../controllers/cascade.js';
import { useThunkResult } from '../../../hooks/useThunkResult.js';
import { selectCascadeLevels } from '../../../redux/interviewSelectors.js';
import { ClearAnswerButton } from '../controls/ClearAnswerButton.js';
import { InputError } from '../controls/InputError.js';
import { QuestionLayout } from '../controls/QuestionLayout.js';
import { CascadeSheet } from './cascade/CascadeSheet.js';
import { LevelField } from './cascade/LevelField.js';

export function CascadeInput({ question, input, error }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const levels = useSelector(state => selectCascadeLevels(state, question.id));
  const [openLevelIndex, setOpenLevelIndex] = useState(null);
  const nodeIds = input.value ?? [];
  const labels = input.labels ?? [];
  // A branch may end before the list's last level.
  const shownLevels = input.isLeaf ? levels.slice(0, nodeIds.length) : levels;
  const nextLevelIndex = Math.min(nodeIds.length, shownLevels.length - 1);

  // The next level loads before its field is pressed, so its sheet opens filled.
  const loadChildren = useCallback(
    parentId => loadCascadeChildren(question.id, parentId),
    [question.id],
  );
  const nodesResult = useThunkResult(
    loadChildren,
    nodeIds[(openLevelIndex ?? nextLevelIndex) - 1] ?? null,
  );

  const selectNode = useCallback(
    node => {
      dispatch(selectCascadeNode(question.id, openLevelIndex, node)).catch(() =>
        showToast(t('interview.cascade.loadFailed'), 'error'),
      );
    },
    [dispatch, openLevelIndex, question.id, t],
  );

  return (
    <QuestionLayout
      question={question}
      instruction={t('interview.cascade.instruction')}
    >
      {shownLevels.map((level, levelIndex) => (
        <View key={levelIndex} style={styles.level}>
          <LevelField
            level={level}
            levelIndex={levelIndex}
            value={labels[levelIndex]}
            isDisabled={levelIndex > nodeIds.length}
            isInvalid={error !== null && levelIndex === nodeIds.length}
            onPress={setOpenLevelIndex}
          />
          {levelIndex === nextLevelIndex && (
            <InputError question={question} error={error} />
          )}
        </View>
      ))}
      <ClearAnswerButton question={question} input={input} />
      {openLevelIndex !== null && (
        <CascadeSheet
          level={levels[openLevelIndex]}
          nodesResult={nodesResult}
          parentLabel={labels[openLevelIndex - 1]}
          selectedId={nodeIds[openLevelIndex]}
          onSelect={selectNode}
          onClose={() => setOpenLevelIndex(null)}
        />
      )}
    </QuestionLayout>
  );
}

const styles = StyleSheet.create({
  level: { gap: 6 },
});
