import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../controls/SelectField.js';
import { SurveyText } from '../../controls/SurveyText.js';

/** A level's name and chosen node. `onPress` takes `levelIndex`. */
export const LevelField = memo(function LevelField({
  level,
  levelIndex,
  onPress,
  ...fieldProps
}) {
  const { t } = useTranslation();
  return (
    <>
      <SurveyText aria-hidden variant="label">
        {level}
      </SurveyText>
      <SelectField
        {...fieldProps}
        label={level}
        placeholder={t('interview.cascade.choose')}
        onPress={() => onPress(levelIndex)}
      />
    </>
  );
});
