const NextStory = (): null => null

export default NextStory
