import { Questionnaire } from '../../components/questionnaire/Questionnaire';

export default function FatigueScreen() {
  return <Questionnaire taskType="fatigueQ" />;
}
