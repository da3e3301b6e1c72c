import { errorText } from '../../utils/wording';
import { ProblemText } from './ProblemText';

export function FailureText({ error }: { error: unknown }) {
  return error ? <ProblemText>{errorText(error)}</ProblemText> : null;
}
