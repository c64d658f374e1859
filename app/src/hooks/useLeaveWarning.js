import { useNavigation, usePreventRemove } from '@react-navigation/native';
import usePrompts from './usePrompts';

/** While `isAtRisk`, leaving the screen first asks `{ title, message }`. */
export default function useLeaveWarning(isAtRisk, question) {
  const navigation = useNavigation();
  const { confirm } = usePrompts();
  usePreventRemove(isAtRisk, async ({ data }) => {
    if (await confirm({ ...question, action: 'Leave', danger: true })) navigation.dispatch(data.action);
  });
}
