import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { COLORS, SIZES } from '../../config/theme';
import { TEXT_VARIANTS } from '../../config/typography';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { SpringPressable } from '../common/SpringPressable';

interface SearchFieldProps {
  inputRef: Ref<TextInput>;
  hasText: boolean;
  onChangeText: (text: string) => void;
  onClear: () => void;
}

/** Uncontrolled and without `maxLength`, because either interrupts Korean composition on iOS. */
export function SearchField({ inputRef, hasText, onChangeText, onClear }: SearchFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Pill style={[styles.field, isFocused && styles.focusedField]}>
      <Icon name="search" size={22} color="note" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        accessibilityLabel={t('glossary.search')}
        placeholder={t('glossary.searchPlaceholder')}
        placeholderTextColor={COLORS.textMuted}
        maxFontSizeMultiplier={TEXT_VARIANTS.body.maxFontScale}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {hasText && (
        <SpringPressable
          accessibilityLabel={t('glossary.clearSearch')}
          onPress={onClear}
          style={styles.clearButton}
        >
          <Icon name="close-circle" color="textMuted" />
        </SpringPressable>
      )}
    </Pill>
  );
}

const styles = StyleSheet.create({
  field: { paddingRight: 0, backgroundColor: COLORS.surface },
  focusedField: { borderColor: COLORS.note },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingVertical: 0,
    // The field's border shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: COLORS.text,
    fontFamily: TEXT_VARIANTS.body.style.fontFamily,
    fontSize: TEXT_VARIANTS.body.style.fontSize,
  },
  clearButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
