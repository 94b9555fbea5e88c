import once from 'lodash-es/once';
import { useMemo, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { FONT_FAMILIES } from '../../config/typography';
import { GLOSSARY_ENTRIES } from '../../content/glossaryEntries';
import { createLinkIndex, splitLinkedText } from '../../domain/glossaryLinks';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Typography } from '../common/Typography';

const getLinkIndex = once(() => createLinkIndex(GLOSSARY_ENTRIES));

interface LinkedTextProps extends Omit<ComponentProps<typeof Typography>, 'children'> {
  text: string;
  /** The entry that is already open. */
  excludedEntryId?: string;
}

/** Body text in which each glossary term opens its entry. */
export function LinkedText({ text, excludedEntryId, ...typographyProps }: LinkedTextProps) {
  const navigation = useAppNavigation();
  const segments = useMemo(
    () => splitLinkedText(getLinkIndex(), text, excludedEntryId),
    [text, excludedEntryId],
  );

  return (
    <Typography {...typographyProps}>
      {segments.map(({ text: segmentText, entryId }) =>
        entryId === undefined ? (
          segmentText
        ) : (
          <Typography
            key={entryId}
            role="link"
            variant={typographyProps.variant}
            color="link"
            onPress={() => navigation.push('GlossaryEntry', { entryId })}
            style={styles.link}
          >
            {segmentText}
          </Typography>
        ),
      )}
    </Typography>
  );
}

const styles = StyleSheet.create({
  link: { fontFamily: FONT_FAMILIES.bodyBold },
});
