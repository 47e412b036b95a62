import { isRightToLeft } from './isRightToLeft.js';

test.each(['ما اسمك؟', '3. מה שמך?', 'Q12. ما اسمك؟'])(
  'treats "%s" as right-to-left',
  text => expect(isRightToLeft(text)).toBe(true),
);

test.each(['', '42', 'Name (الاسم)', 'नाम क्या है?'])(
  'treats "%s" as left-to-right',
  text => expect(isRightToLeft(text)).toBe(false),
);
