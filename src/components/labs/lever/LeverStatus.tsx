import { useTranslation } from 'react-i18next';
import type { SharedValue } from 'react-native-reanimated';
import type { LeverState } from '../../../domain/labs/leverModel';
import { useFeedbackOnIncrease } from '../../../hooks/useFeedbackOnIncrease';
import { useStateSummary } from '../../../hooks/useStateSummary';
import { StatusLine } from '../frame/StatusLine';
import { getBalance } from './leverLayout';

interface LeverStatusProps {
  state: SharedValue<LeverState>;
}

export function LeverStatus({ state }: LeverStatusProps) {
  const { t } = useTranslation();
  const balance = useStateSummary(state, getBalance);
  const isBalanced = balance === 'balanced';
  useFeedbackOnIncrease(isBalanced, 'star');
  return (
    <StatusLine text={t(`workLabs.lever.${balance}`)} color={isBalanced ? 'success' : 'text'} />
  );
}
