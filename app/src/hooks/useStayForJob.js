import { useNavigation, usePreventRemove } from '@react-navigation/native';
import usePrompts from './usePrompts';

/** While `isRunning`, asks before the user leaves the screen, since leaving stops its job. */
export default function useStayForJob(isRunning, { title, message }) {
  const navigation = useNavigation();
  const { confirm } = usePrompts();
  usePreventRemove(isRunning, async ({ data }) => {
    if (await confirm({ title, message, action: 'Stop and leave', danger: true }))
      navigation.dispatch(data.action);
  });
}
