import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../config/theme';
import { Pill } from './Pill';
import type { ChoiceProps } from './SegmentedControl';
import { SpringPressable } from './SpringPressable';
import { Typography } from './Typography';

/** The part of the previous chip that stays visible beside the selected one. */
const LEADING_PEEK = 56;

/** A horizontally scrolling choice that keeps the selected chip in view. */
export function ChipRow<Value>({ options, selectedValue, onSelect }: ChoiceProps<Value>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<number, number>>({});
  const selectedOffset = chipOffsets[options.findIndex(({ value }) => value === selectedValue)];

  useEffect(() => {
    if (selectedOffset !== undefined) {
      scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - LEADING_PEEK) });
    }
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label }, index) => (
        <SpringPressable
          key={index}
          role="tab"
          accessibilityLabel={label}
          aria-selected={value === selectedValue}
          onPress={() => onSelect(value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets(offsets => ({ ...offsets, [index]: layout.x }))
          }
        >
          <Pill style={value === selectedValue && styles.selectedChip}>
            <Typography variant="label" color={value === selectedValue ? 'textInverse' : 'text'}>
              {label}
            </Typography>
          </Pill>
        </SpringPressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the chips run to the screen edges and keep their shadows unclipped.
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -SPACING.md,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  selectedChip: { backgroundColor: COLORS.text },
});
