import { Questionnaire } from '../../components/questionnaire/Questionnaire';

export default function MoodScreen() {
  return <Questionnaire taskType="moodQ" />;
}
