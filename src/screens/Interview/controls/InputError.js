import { FieldError } from '../../../components/FieldError.js';
import { useErrorFormatter } from '../answers/useErrorFormatter.js';
import { ScrollTarget } from '../scrolling/ScrollTarget.js';

/** Shows and announces `error`, and scrolls to it on each refused Continue. */
export function InputError({ question, error }) {
  const formatError = useErrorFormatter();
  if (!error) {
    return null;
  }
  return (
    <ScrollTarget trigger={error}>
      <FieldError message={formatError(question, error)} />
    </ScrollTarget>
  );
}
