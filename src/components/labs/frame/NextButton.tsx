import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LabSession } from '../../../hooks/useLabSession';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import { useTimeout } from '../../../hooks/useTimeout';
import { Button } from '../../common/Button';

/** The button replaces the controls, so a press that was meant for them must not reach it. */
const ENABLE_DELAY_MS = 700;

interface NextButtonProps {
  session: LabSession;
}

export function NextButton({ session: { lab, challengeIndex, openChallenge } }: NextButtonProps) {
  const { t } = useTranslation();
  const { isCompact } = useScreenGeometry();
  const [isEnabled, setIsEnabled] = useState(false);
  useTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);
  const isLastChallenge = challengeIndex === lab.challenges.length - 1;
  return (
    <Button
      label={t(isLastChallenge ? 'labs.freePlay' : 'labs.nextChallenge')}
      icon="checkmark-circle"
      isSmall={isCompact}
      disabled={!isEnabled}
      onPress={() => openChallenge(challengeIndex + 1)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
