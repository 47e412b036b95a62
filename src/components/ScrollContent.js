import { commonStyles } from '../theme/commonStyles.js';
import { FormScrollView } from './FormScrollView.js';
import { useContentBottomPadding } from './Screen.js';

/** The padded, scrolling column of a screen with a bounded amount of content. */
export function ScrollContent({ contentContainerStyle, ...props }) {
  return (
    <FormScrollView
      {...props}
      contentContainerStyle={[
        commonStyles.content,
        useContentBottomPadding(),
        contentContainerStyle,
      ]}
    />
  );
}
