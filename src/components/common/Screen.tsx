import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode, type Ref } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../config/theme';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import type { ImageName } from '../../types/content';
import { SceneBackground } from './SceneBackground';

export interface ScreenLayoutProps {
  background: ImageName;
  topBar?: ReactNode;
  /**
   * `scroll` and `fixed` put the children in a centred column inside the safe area.
   * `bleed` gives them all the space under the top bar, for lists that pad themselves.
   * `none` leaves that space to the underlay.
   */
  layout?: 'scroll' | 'fixed' | 'bleed' | 'none';
  /** Stays under the scrolling content. */
  footer?: ReactNode;
  /** Drawn over the scene and under everything else, edge to edge. */
  underlay?: ReactNode;
  /** Drawn over everything else, edge to edge. */
  overlay?: ReactNode;
  /** Hides everything under the overlay from screen readers. `View` ignores `aria-modal`. */
  isOverlayModal?: boolean;
  /** Hides the bars and removes the margins without remounting the children. */
  isImmersive?: boolean;
  hasDarkScene?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen(props: ScreenLayoutProps) {
  const { layout = 'scroll', topBar, isImmersive = false } = props;
  // The scene and the top bar answer a tap at once. The content follows during the transition.
  const isContentMounted = useDeferredValue(true, false);
  const children = isContentMounted && props.children;
  const footer = isContentMounted && props.footer;
  const isFocused = useIsFocused();
  const { insets, contentWidth } = useScreenGeometry();
  const column = { width: contentWidth, alignSelf: 'center' } as const;
  const bottomPadding = Math.max(insets.bottom, SPACING.md);
  const contentStyle = [
    styles.content,
    column,
    { paddingBottom: footer ? SPACING.md : bottomPadding },
  ];

  return (
    <View style={styles.root}>
      {isFocused && (
        <StatusBar
          hidden={isImmersive}
          barStyle={props.hasDarkScene ? 'light-content' : 'dark-content'}
        />
      )}
      <SceneBackground name={props.background} />
      <View collapsable={false} aria-hidden={props.isOverlayModal} style={styles.fill}>
        {isContentMounted && props.underlay}
        {!isImmersive && (
          <View style={[styles.topBar, column, { marginTop: insets.top }]}>{topBar}</View>
        )}
        {layout === 'scroll' && (
          <ScrollView
            ref={props.scrollViewRef}
            scrollEnabled={!isImmersive}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={isImmersive ? styles.fill : contentStyle}
          >
            {children}
          </ScrollView>
        )}
        {layout === 'fixed' && <View style={[contentStyle, styles.fill]}>{children}</View>}
        {layout === 'bleed' && <View style={styles.fill}>{children}</View>}
        {footer && !isImmersive && (
          <View style={[styles.footer, column, { paddingBottom: bottomPadding }]}>{footer}</View>
        )}
      </View>
      <View style={styles.overlay}>{isContentMounted && props.overlay}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  overlay: { ...StyleSheet.absoluteFill, zIndex: 2, pointerEvents: 'box-none' },
  topBar: { zIndex: 1, paddingVertical: SPACING.sm },
  content: { flexGrow: 1, gap: SIZES.gridGap, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
