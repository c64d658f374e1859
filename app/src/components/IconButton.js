// A button that shows only an icon; `label` is its name for screen readers.
import { StyleSheet } from 'react-native';
import { Radius, Size } from '../constants/theme';
import Icon from './Icon';
import Tappable from './Tappable';

export default function IconButton({ icon, tone = 'accent', size = 'lg', style, ...props }) {
  return (
    <Tappable style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: Size.target,
    height: Size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
  },
});
