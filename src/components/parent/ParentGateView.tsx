import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING } from '../../config/theme';
import { createGateSum, GATE_ANSWER_LENGTH } from '../../domain/parentGate';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppContext } from '../../hooks/useAppContext';
import { useFeedback } from '../../hooks/useFeedback';
import { Card } from '../common/Card';
import { CharacterSpeech } from '../common/CharacterSpeech';
import { Screen } from '../common/Screen';
import { TopBar } from '../common/TopBar';
import { Typography } from '../common/Typography';
import { Shake } from '../feedback/Shake';
import { DigitKeypad } from './DigitKeypad';

interface ParentGateViewProps {
  onPass: () => void;
}

export function ParentGateView({ onPass }: ParentGateViewProps) {
  const { t } = useTranslation();
  const { getRandomInteger } = useAppContext().services.crypto;
  const playFeedback = useFeedback();
  const [sum, setSum] = useState(() => createGateSum(getRandomInteger));
  const [digits, setDigits] = useState('');
  const [mistakeCount, setMistakeCount] = useState(0);
  const question = `${sum.first} + ${sum.second} = `;
  const prompt = t(mistakeCount > 0 ? 'parent.gateWrong' : 'parent.gatePrompt');
  useAnnouncement(`${prompt} ${question}?`);

  function enterDigit(digit: string) {
    const entry = digits + digit;
    if (entry.length < GATE_ANSWER_LENGTH) {
      setDigits(entry);
    } else if (Number(entry) === sum.answer) {
      onPass();
    } else {
      playFeedback('wrong');
      setDigits('');
      setSum(createGateSum(getRandomInteger, sum));
      setMistakeCount(mistakeCount + 1);
    }
  }

  return (
    <Screen
      background="backgrounds/library"
      topBar={<TopBar exit="close" title={t('parent.gateTitle')} />}
    >
      <CharacterSpeech image="characters/owl-explain" characterSize={84} style={styles.column}>
        {prompt}
      </CharacterSpeech>
      <Card style={[styles.column, styles.card]}>
        <Shake mistakeCount={mistakeCount} style={styles.sum}>
          <Typography testID="gate-sum" variant="syllable" isCentered>
            {question + (digits || '?')}
          </Typography>
        </Shake>
        <DigitKeypad onDigit={enterDigit} onErase={() => setDigits('')} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  card: { gap: SPACING.md },
  sum: { padding: SPACING.sm, borderRadius: RADII.small, backgroundColor: COLORS.noteSurface },
});
