import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../config/theme';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import { EmptyState, type EmptyStateProps } from './EmptyState';

interface DialogProps extends EmptyStateProps {
  /** Android's Back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A modal question. It is visible while it is mounted. */
export function Dialog({ onRequestClose, ...contentProps }: DialogProps) {
  const { width, height, insets, isTablet } = useScreenGeometry();
  // iOS rotates to a modal's own orientations, and a phone is in landscape for a full-screen video.
  const phoneOrientation = width > height ? 'landscape' : 'portrait';
  const padding = {
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: insets.bottom + SPACING.lg,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={
        isTablet ? ['portrait', 'portrait-upside-down', 'landscape'] : [phoneOrientation]
      }
      onRequestClose={onRequestClose}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={[styles.content, padding]}>
        <EmptyState {...contentProps} />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: COLORS.scrim },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xl },
});
