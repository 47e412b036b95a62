import { View } from 'react-native';
import { commonStyles } from '../../../theme/commonStyles.js';
import { QuestionScrollView } from '../scrolling/QuestionScrollView.js';
import { QuestionPrompt } from './QuestionPrompt.js';

/** A scrolling question: its prompt, then `children` in a spaced column. */
export function QuestionLayout({ question, instruction, onScroll, children }) {
  return (
    <QuestionScrollView onScroll={onScroll}>
      <QuestionPrompt question={question} instruction={instruction} />
      <View style={commonStyles.stack}>{children}</View>
    </QuestionScrollView>
  );
}
