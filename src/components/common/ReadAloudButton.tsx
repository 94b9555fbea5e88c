import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useHasKoreanVoice } from '../../hooks/useHasKoreanVoice';
import { useSpokenText } from '../../hooks/useSpokenText';
import { RoundButton } from './RoundButton';

interface ReadAloudButtonProps {
  /** Korean text. */
  text: string;
  style?: StyleProp<ViewStyle>;
}

/** Reads `text` in the phone's voice. It is absent on a phone with no Korean voice. */
export function ReadAloudButton({ text, style }: ReadAloudButtonProps) {
  const { t } = useTranslation();
  const hasKoreanVoice = useHasKoreanVoice();
  const [requestedText, setRequestedText] = useState<string | null>(null);
  const isSpeaking = requestedText === text;
  const clearRequest = useCallback(() => setRequestedText(null), []);
  useSpokenText(isSpeaking ? text : null, clearRequest);

  if (!hasKoreanVoice) {
    return null;
  }
  return (
    <RoundButton
      icon={isSpeaking ? 'stop' : 'volume-high'}
      variant={isSpeaking ? 'secondary' : 'plain'}
      accessibilityLabel={t(isSpeaking ? 'common.stopReading' : 'common.readAloud')}
      sound={null}
      onPress={() => setRequestedText(isSpeaking ? null : text)}
      style={style}
    />
  );
}
