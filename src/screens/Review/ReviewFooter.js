import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { FieldError } from '../../components/FieldError.js';
import { commonStyles } from '../../theme/commonStyles.js';
import { HEADER_MAX_FONT_SCALE } from '../../theme/tokens.js';

export function ReviewFooter({ errorMessage, isFinishing, onFinish }) {
  const { t } = useTranslation();
  return (
    <>
      {errorMessage ? (
        <FieldError message={errorMessage} />
      ) : (
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          style={commonStyles.centeredText}
        >
          {t('interview.review.finishNote')}
        </AppText>
      )}
      <Button
        icon="checkmark"
        label={t('interview.review.finish')}
        isLoading={isFinishing}
        onPress={onFinish}
      />
    </>
  );
}
