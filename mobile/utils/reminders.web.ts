import type * as Reminders from './reminders'

// A closed page can show nothing, so at a desk the bell and the e-mail do the reminding.
export const replaceReminders: typeof Reminders.replaceReminders = async () => {}
export const clearReminders: typeof Reminders.clearReminders = async () => {}
export const onReminderTap: typeof Reminders.onReminderTap = () => () => {}
