// How React Navigation's own parts look.
import { DefaultTheme } from '@react-navigation/native';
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
  headerBackButtonDisplayMode: 'minimal',
};
