import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Home = (): ReactElement => <Screen title="Home" />

export default Home
