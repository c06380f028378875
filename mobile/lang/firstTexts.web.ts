import auth from './auth'
import common from './common'

/** All that Sign in says. The other texts come with the members' script. */
export const firstTexts = { auth, common }
