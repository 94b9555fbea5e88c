import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SceneBackground } from './SceneBackground';

interface CrashViewProps {
  onRetry: () => void;
}

function CrashView({ onRetry }: CrashViewProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.root}>
      <SceneBackground name="backgrounds/dusk" />
      <EmptyState
        image="characters/degul-oops"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
      >
        <Button label={t('common.restart')} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

interface CrashBoundaryProps {
  children: ReactNode;
}

/** Replaces a screen that throws with a retry. The store lives above it, so no progress is lost. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    return this.state.hasCrashed ? (
      <CrashView onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'center', padding: SPACING.lg },
});
