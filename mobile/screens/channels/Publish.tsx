import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Publish = (): ReactElement => <Screen title="Publish" />

export default Publish
