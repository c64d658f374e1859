// Stacks rows with a hairline between each two.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors } from '../constants/theme';

export default function Divided({ children, ...props }) {
  return (
    <View {...props}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.below}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  below: { borderTopWidth: 1, borderTopColor: Colors.border },
});
