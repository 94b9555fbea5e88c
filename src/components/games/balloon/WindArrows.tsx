import range from 'lodash-es/range';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../common/Icon';

/** One more arrow is drawn above each of these speeds, in m/s. */
const ARROW_THRESHOLDS = [0, 1.65, 2.7];

interface WindArrowsProps {
  wind: number;
}

export function WindArrows({ wind }: WindArrowsProps) {
  const arrowCount = ARROW_THRESHOLDS.filter(threshold => Math.abs(wind) > threshold).length;
  return (
    <View style={styles.row}>
      {range(arrowCount).map(index => (
        <View key={index} style={styles.arrow}>
          <Icon
            name={wind > 0 ? 'caret-forward' : 'caret-back'}
            size={18}
            color={wind > 0 ? 'link' : 'accent'}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: 34, flexDirection: 'row', justifyContent: 'center' },
  arrow: { marginHorizontal: -3.5 },
});
