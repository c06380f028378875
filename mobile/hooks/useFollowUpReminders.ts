export const useFollowUpReminders = (): void => {}
