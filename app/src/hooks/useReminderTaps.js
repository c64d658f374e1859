export default function useReminderTaps() {}
