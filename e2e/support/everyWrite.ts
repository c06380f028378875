import type { Page } from '@playwright/test'
import { clientOf, expect, test, type TestMember } from './fixtures'
import { MONDAY } from './posting'
import { hang, loseAnswer } from './weakSignal'

export interface Write {
  /** Opens the screen and fills it in. */
  prepare: (page: Page, owner: TestMember) => Promise<unknown>
  button: string | RegExp
  /** The button is in the header's menu. */
  inMenu?: true
  /** The button of the question that it asks first. */
  confirms?: string
  path: RegExp
  /** What the user changes after the lost answer. Without it they tap again as it is. */
  change?: (page: Page) => Promise<unknown>
  /** The live event of the write takes its button away, so there is no second tap. */
  showsByItself?: true
  /** The password that the owner has afterwards, if the write changes it. */
  signsInWith?: string
  /** What an address answers once the write has had exactly one effect. */
  outcome: [address: string, answer: object]
}

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last()
export const type = (page: Page, name: string, text: string) => page.getByRole('textbox', { name }).fill(text)

const signInAgain = async ({ url, member }: TestMember, password: string) => {
  const { body } = await clientOf(url).post('/auth/login', { email: member.email, password }).expect(200)
  const client = clientOf(url, body.access_token)
  // The stand-in signs in with any password, so a route that checks it shows that it is the new one.
  await client.put('/me/email', { email: member.email, current_password: password }).expect(200)
  return client
}

/** Runs each write through a hanging request and a lost answer. */
export const testWrites = (writes: Record<string, Write>) => {
  for (const [name, write] of Object.entries(writes)) {
    test(`${name}: a hanging request and a lost answer lose nothing and double nothing`, async ({
      page,
      owner,
      standin,
    }) => {
      await standin.setClock(MONDAY)
      await write.prepare(page, owner)
      const save = button(page, write.button)
      const tap = async () => {
        if (write.inMenu) {
          await button(page, 'More actions').click()
        }
        await save.click()
        if (write.confirms) {
          const question = page.getByRole('dialog').filter({ has: page.getByRole('button', { name: 'Cancel' }) })
          await question.getByRole('button', { name: write.confirms, exact: true }).click()
        }
      }

      const signal = await hang(page, write.path)
      await tap()
      await signal.reached()
      await signal.drop()
      await expect(page.getByText('The server took too long to answer').first()).toBeVisible()

      const answer = await loseAnswer(page, write.path)
      await tap()
      await answer.lost()
      if (!write.showsByItself) {
        await expect(save).toHaveAttribute('aria-busy', 'false')
        await write.change?.(page)
        const accepted = page.waitForResponse(
          (response) =>
            response.ok() && response.request().method() !== 'GET' && write.path.test(new URL(response.url()).pathname),
        )
        await tap()
        await accepted
      }
      const [address, expected] = write.outcome
      const reader = write.signsInWith ? await signInAgain(owner, write.signsInWith) : owner
      expect((await reader.get(address).expect(200)).body).toMatchObject(expected)
    })
  }
}
