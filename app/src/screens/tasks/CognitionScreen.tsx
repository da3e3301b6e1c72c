import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { CognitionDetails } from '../../components/cognition/CognitionDetails';
import { CognitionTest } from '../../components/cognition/CognitionTest';
import { KeyPicture, TapPicture } from '../../components/cognition/Pictures';
import { PracticeRound } from '../../components/cognition/PracticeRound';
import { AppText } from '../../components/common/AppText';
import { TaskFrame } from '../../components/task/TaskFrame';

export function CognitionScreen() {
  const { t } = useTranslation();
  return (
    <TaskFrame
      taskType="cognition"
      steps={[
        {
          title: t('cognition.keyTitle'),
          subtitle: t('cognition.keySubtitle'),
          content: <KeyPicture />,
          firstTimeOnly: true,
        },
        {
          title: t('cognition.tapTitle'),
          subtitle: t('cognition.tapSubtitle'),
          content: <TapPicture />,
          recap: <AppText tone="muted">{t('cognition.tapSubtitle')}</AppText>,
          firstTimeOnly: true,
        },
      ]}
      conditions={[
        { icon: 'volume-mute-outline', text: t('cognition.quiet') },
        { icon: 'glasses-outline', text: t('cognition.glasses') },
        { icon: 'hand-left-outline', text: t('cognition.sameHand') },
        ...(Platform.OS === 'web' ? [{ icon: 'keypad-outline' as const, text: t('cognition.keyboard') }] : []),
      ]}
      practice={(practice) => <PracticeRound {...practice} />}
      test={(run) => <CognitionTest run={run} />}
      resultDetails={(session) => <CognitionDetails session={session} />}
    />
  );
}
