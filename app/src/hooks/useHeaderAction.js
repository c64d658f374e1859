import { useEffect, useLayoutEffect, useRef } from 'react';
import { useNavigation } from '@react-navigation/native';
import HeaderAction from '../components/HeaderAction';

/** Puts one action at the right of the screen's header. With no `title` there is none. */
export default function useHeaderAction({ title, icon, iconOnly, disabled, onPress }) {
  const navigation = useNavigation();
  const latestPress = useRef(onPress);
  useEffect(() => {
    latestPress.current = onPress;
  });

  useLayoutEffect(() => {
    const action = { title, icon, iconOnly, disabled, onPress: () => latestPress.current() };
    navigation.setOptions({ headerRight: title ? () => <HeaderAction {...action} /> : undefined });
  }, [navigation, title, icon, iconOnly, disabled]);
}
