import { addSeller, expect, PASSWORD, signIn, test } from './support/fixtures'

test('an owner invites a seller, who joins by the code, is let see all leads and is removed', async ({
  page,
  browser,
  owner,
}) => {
  const email = `sam-${owner.business.slug}@example.test`
  await signIn(page, owner, 'team')
  await page.getByRole('button', { name: 'Invite someone' }).click()
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email)
  await page.getByRole('button', { name: 'Send invite' }).click()
  const code = await page.getByTestId('invite-code').innerText()

  const seller = await browser.newPage()
  await seller.goto(`${owner.url}/app/join?code=${code}`)
  await seller.getByRole('textbox', { name: 'Your name' }).fill('Sam Sample')
  await seller.getByRole('textbox', { name: 'E-mail' }).fill(email)
  await seller.getByRole('textbox', { name: 'Password' }).fill(PASSWORD)
  await seller.getByRole('button', { name: 'Join the team' }).click()
  await expect(seller.getByRole('tab', { name: 'Home' })).toBeVisible()

  await page.getByRole('button', { name: /Sam Sample/ }).click()
  await page.getByRole('switch', { name: 'Sees all leads' }).press('Space')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('button', { name: /Sam Sample.*Sees all leads/ })).toBeVisible()
  await expect(page.getByTestId('invite-code')).toHaveCount(0)

  await page.getByRole('button', { name: /Sam Sample/ }).click()
  await page.getByRole('button', { name: 'Remove from the team' }).click()
  await expect(page.getByRole('button', { name: 'Who takes their leads: Olive Owner' })).toBeVisible()
  await page.getByRole('button', { name: 'Remove from the team' }).click()
  await expect(page.getByText(email)).toHaveCount(0)
  await expect(seller.getByText('Your sign-in has ended.')).toBeVisible()
  await seller.close()
})

test('a seller sees the team without its controls, until they are made an owner', async ({ page, owner }) => {
  const seller = await addSeller(owner)
  await signIn(page, seller, 'team')
  await expect(page.getByText(owner.member.email)).toBeVisible()
  await expect(page.getByRole('button', { name: 'Invite someone' })).toHaveCount(0)
  await owner.patch(`/members/${seller.member.id}`, { role: 'owner' }).expect(200)
  await expect(page.getByRole('button', { name: 'Invite someone' })).toBeVisible()
})

test('the last owner is told why they cannot step down', async ({ page, owner }) => {
  await addSeller(owner)
  const { message } = (await owner.patch(`/members/${owner.member.id}`, { role: 'seller' }).expect(409)).body.error
  await signIn(page, owner, 'team')
  await page.getByRole('button', { name: /Olive Owner/ }).click()
  await page.getByRole('radio', { name: 'Seller' }).click()
  await page.getByRole('button', { name: 'Save' }).click()
  await page.getByRole('button', { name: 'Become a seller' }).click()
  await expect(page.getByRole('alert')).toContainText(message)
})
