// How React Navigation's own parts look.
import { DefaultTheme } from '@react-navigation/native';
import { Colors } from '../constants/theme';
import AppHeader from './AppHeader';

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

export const SCREEN_OPTIONS = {
  header: ({ navigation, route, options, back }) => (
    <AppHeader
      title={options.title ?? route.name}
      onBack={back && options.headerBackVisible !== false ? navigation.goBack : null}
      headerRight={options.headerRight}
    />
  ),
};
