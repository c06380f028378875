export const useStoryReminders = (): void => {}
