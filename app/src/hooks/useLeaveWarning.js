import { useNavigation, usePreventRemove } from '@react-navigation/native';
import usePrompts from './usePrompts';

/** While `isAtRisk`, leaving the screen first asks `{ title, message, action? }`. */
export default function useLeaveWarning(isAtRisk, question) {
  const navigation = useNavigation();
  const { confirm } = usePrompts();
  usePreventRemove(isAtRisk, async ({ data }) => {
    if (await confirm({ action: 'Leave', danger: true, ...question })) navigation.dispatch(data.action);
  });
}
