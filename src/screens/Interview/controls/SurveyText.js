import { AppText } from '../../../components/AppText.js';
import { isRightToLeft } from './isRightToLeft.js';
import { rightToLeftStyles } from './rightToLeftStyles.js';

/** Text of a survey or an answer, whose script may differ from the app's. */
export function SurveyText({ children, style, ...textProps }) {
  return (
    <AppText
      {...textProps}
      style={[isRightToLeft(children) && rightToLeftStyles.text, style]}
    >
      {children}
    </AppText>
  );
}
