import { useSelector } from 'react-redux';
import {
  selectInput,
  selectInputError,
} from '../../../redux/interviewSelectors.js';
import { CascadeInput } from './CascadeInput.js';
import { DateInput } from './DateInput.js';
import { FileInput } from './FileInput.js';
import { MatrixInput } from './MatrixInput.js';
import { MultipleChoiceInput } from './MultipleChoiceInput.js';
import { NumberInput } from './NumberInput.js';
import { OpenTextInput } from './OpenTextInput.js';
import { PhotoInput } from './PhotoInput.js';
import { RankingInput } from './RankingInput.js';
import { ScaleInput } from './ScaleInput.js';
import { SingleChoiceInput } from './SingleChoiceInput.js';

/**
 * Each component takes `{ question, input, error }` and draws the prompt too,
 * since the types scroll in different ways.
 */
const INPUT_COMPONENTS = {
  single: SingleChoiceInput,
  multi: MultipleChoiceInput,
  scale: ScaleInput,
  matrix: MatrixInput,
  ranking: RankingInput,
  date: DateInput,
  number: NumberInput,
  text: OpenTextInput,
  photo: PhotoInput,
  file: FileInput,
  cascade: CascadeInput,
};

export function QuestionInput({ question }) {
  const input = useSelector(state => selectInput(state, question.id));
  const error = useSelector(selectInputError);
  const Input = INPUT_COMPONENTS[question.type];
  return <Input question={question} input={input} error={error} />;
}
