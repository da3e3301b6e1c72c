import { ANSWER_MODES, type AnswerMode } from '@ms-monitoring/core/vision/schema';
import { SPOKEN_LANGUAGE } from '@ms-monitoring/core/vision/spoken';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../contexts/LanguageContext';
import { useSetting } from '../../hooks/useSetting';
import { askForMicrophone, canRecogniseSpeech } from '../../services/device/speech';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { PickOne } from '../common/Pills';
import { SettingsLink } from '../common/SettingsLink';
import type { IntroStep } from '../task/TaskIntro';
import { ANSWER_MODE } from './settings';

/** The intro step that chooses how to answer. The microphone is asked for only on leaving it with speech chosen. */
export function useAnswerStep(): { mode: AnswerMode; step: IntroStep } {
  const { t } = useTranslation();
  const [remembered, remember] = useSetting(ANSWER_MODE);
  const [chosen, choose] = useState(remembered);
  const [refused, setRefused] = useState(false);
  const { language } = useLanguage();
  const { data: canSpeak } = useQuery({
    queryKey: ['speech', language],
    queryFn: canRecogniseSpeech,
    networkMode: 'always',
  });
  const mode = chosen === 'speech' && canSpeak === false ? 'companion' : chosen;

  async function onNext() {
    const allowed = mode !== 'speech' || (await askForMicrophone());
    setRefused(!allowed);
    // If this is not stored, the only cost is choosing again next time.
    if (allowed) remember(mode).catch(() => undefined);
    return allowed;
  }

  const title = t('vision.answerTitle');
  const choice = (
    <>
      <PickOne
        label={title}
        options={ANSWER_MODES.filter((option) => option !== 'speech' || canSpeak)}
        labelOf={(option) => t(`vision.modes.${option}`)}
        value={mode}
        onChange={choose}
      />
      {refused && mode === 'speech' && (
        <Notice tone="bad" title={t('vision.microphoneTitle')} message={t('vision.microphoneMessage')}>
          <SettingsLink directions={t('vision.microphoneDirections')} />
        </Notice>
      )}
    </>
  );
  const whyNot = language === SPOKEN_LANGUAGE ? t('vision.noSpeech') : t('vision.noSpeechInLanguage');
  const noSpeech = canSpeak === false && <AppText tone="muted">{whyNot}</AppText>;
  const content = (
    <>
      {choice}
      <Card>
        <AppText>{t(`vision.modeHelp.${mode}`)}</AppText>
      </Card>
      {noSpeech}
    </>
  );
  const recap = (
    <Card title={title}>
      {choice}
      {chosen === 'speech' && noSpeech}
    </Card>
  );
  const ready = mode !== 'speech' || canSpeak !== undefined;
  return { mode, step: { title, content, ready, onNext, firstTimeOnly: true, recap } };
}
