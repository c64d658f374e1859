// How React Navigation's own parts look.
import { DefaultTheme } from '@react-navigation/native';
import IconButton from '../components/IconButton';
import { Colors, FontSize } from '../constants/theme';

export const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    primary: Colors.accent,
    background: Colors.page,
    card: Colors.surface,
    text: Colors.text,
    border: Colors.border,
    notification: Colors.bad,
  },
};

export const HEADER_OPTIONS = {
  headerTintColor: Colors.accent,
  headerTitleAlign: 'left',
  headerTitleStyle: { color: Colors.text, fontSize: FontSize.lg, fontWeight: '600' },
};

export const stackOptions = ({ navigation }) => ({
  ...HEADER_OPTIONS,
  headerBackVisible: false,
  headerLeft: () => <IconButton icon="chevron-back" label="Go back" onPress={navigation.goBack} />,
});
