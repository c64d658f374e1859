// Daily local notifications. No push service is involved.
import { secondsInDay } from 'date-fns/constants';
import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'take-down';

async function allow() {
  // Android 13 shows its permission prompt only once a channel exists. On iOS this does nothing.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Take down sold items',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  const present = await Notifications.getPermissionsAsync();
  if (present.granted || !present.canAskAgain) return present.granted;
  const answer = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return answer.granted;
}

const isAllowed = async () => (await Notifications.getPermissionsAsync()).granted;

async function pending() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({
    id: identifier,
    title: content.title,
    body: content.body,
  }));
}

async function schedule({ id, title, body }) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: secondsInDay,
      repeats: true,
      channelId: CHANNEL_ID,
    },
  });
}

function onOpen(listener) {
  const open = (response) => {
    // Otherwise the next listener, after a sign-in say, would be handed this tap again.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  const launch = Notifications.getLastNotificationResponse();
  if (launch) open(launch);
  return () => subscription.remove();
}

export function createReminders() {
  // Without a handler, a reminder that falls due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return {
    allow,
    isAllowed,
    pending,
    schedule,
    cancel: Notifications.cancelScheduledNotificationAsync,
    onOpen,
  };
}
