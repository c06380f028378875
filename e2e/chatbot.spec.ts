import { button } from './support/button'
import { clientOf, expect, signIn, test } from './support/fixtures'
import { connect, provider } from './support/posting'

test("an owner sets the chatbot up, and reads what it said in the lead's conversation", async ({ page, owner }) => {
  const channel = await connect(owner, 'connector', 'messaging')
  await signIn(page, owner, 'integrations')
  await button(page, 'Chatbot settings').click()
  await page.getByRole('switch', { name: 'Answer new customers' }).click()
  await page.getByRole('textbox', { name: 'Greeting' }).fill('Welcome to the lot!')
  await button(page, 'Remove question 1').click()
  await expect(page.getByRole('textbox', { name: 'Question 1' })).toHaveValue('What is your budget?')
  await button(page, 'Save').click()
  await expect(page.getByText('Saved')).toBeVisible()

  await clientOf(owner.url, (await provider(owner)).secret)
    .post(`/channels/${channel.id}/inbound`, { id: '1', from: '+12025550143', name: 'Ana', body: 'Hi' })
    .expect(200)
  await page.goto(`/app/leads/${(await owner.get('/leads')).body.items[0].id}/messages`)
  await expect(page.getByText('Welcome to the lot!')).toBeVisible()
  await expect(page.getByText('What is your budget?')).toBeVisible()
})
