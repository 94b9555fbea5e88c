import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../config/theme';
import type { FavouriteTarget } from '../../domain/favourites';
import { PictureRow, type PictureRowProps } from '../glossary/PictureRow';
import { FavouriteButton } from './FavouriteButton';

type FavouriteRowProps = FavouriteTarget & Omit<PictureRowProps, 'style'>;

export function FavouriteRow({ targetType, targetId, ...rowProps }: FavouriteRowProps) {
  // The heart is a sibling of the row, because a screen reader cannot reach a nested button.
  return (
    <View style={styles.root}>
      <PictureRow {...rowProps} style={styles.row} />
      <View style={styles.heart}>
        <FavouriteButton targetType={targetType} targetId={targetId} targetTitle={rowProps.title} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { justifyContent: 'center' },
  row: { paddingRight: SIZES.touchTarget + SPACING.lg },
  heart: { position: 'absolute', right: SPACING.md },
});
