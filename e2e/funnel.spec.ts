import { button } from './support/button'
import { hold, middleOf } from './support/drag'
import { addSeller, clientOf, expect, signIn, test } from './support/fixtures'
import { activitiesOf, addLead, cardIn, column, readLead } from './support/leads'

for (const pointer of ['touch', 'mouse'] as const) {
  test(`a card dragged to Lost by ${pointer} returns unless it is given a reason`, async ({ page, owner }) => {
    const lead = await addLead(owner, 'Ana Example')
    await signIn(page, owner, 'leads')
    const dragToLost = async () => {
      const card = await hold(page, pointer, cardIn(page, 'new', 'Ana Example'))
      await card.moveTo(await middleOf(page.getByTestId('drop-lost')))
      const dragged = (await page.getByTestId('dragged-card').boundingBox())!
      const target = (await page.getByTestId('drop-lost').boundingBox())!
      expect(dragged.y + dragged.height).toBeLessThanOrEqual(target.y)
      await card.letGo()
      await expect(page.getByRole('dialog')).toContainText('Why was Ana Example lost?')
    }

    await dragToLost()
    await page.getByLabel('Another reason').fill('   ')
    await button(page, 'Mark as lost').click()
    await expect(page.getByText('Say why the lead was lost')).toBeVisible()
    await page.getByLabel('Another reason').clear()
    await button(page, 'Close').click()
    await expect(cardIn(page, 'new', 'Ana Example')).toBeVisible()
    await expect(column(page, 'lost').getByRole('heading')).toHaveText('Lost · 0')
    expect(await activitiesOf(owner, lead, 'stage_change')).toEqual([])

    await dragToLost()
    await page.getByLabel('Another reason').fill('Moved abroad')
    await button(page, 'Mark as lost').click()
    await expect(page.getByRole('dialog')).toHaveCount(0)
    await expect(cardIn(page, 'lost', 'Ana Example')).toContainText('Moved abroad')
    await expect(column(page, 'new').getByRole('heading')).toHaveText('New · 0')
    expect(await readLead(owner, lead)).toMatchObject({ stage: 'lost', lost_reason: 'Moved abroad' })
    expect(await activitiesOf(owner, lead, 'stage_change')).toMatchObject([
      { body: expect.stringContaining('Moved abroad') },
    ])
  })
}

test('a card held at the edge scrolls the board to a column out of sight', async ({ page, owner }) => {
  const lead = await addLead(owner, 'Ana Example')
  await signIn(page, owner, 'leads')
  await expect(column(page, 'proposal')).not.toBeInViewport()
  const card = await hold(page, 'touch', cardIn(page, 'new', 'Ana Example'))
  await card.moveTo({ x: 380, y: 400 })
  await expect(column(page, 'lost')).toBeInViewport({ ratio: 0.95 })
  await card.moveTo({ x: 10, y: 400 })
  await expect(column(page, 'new')).toBeInViewport({ ratio: 0.95 })
  await card.moveTo({ x: 380, y: 400 })
  await expect(column(page, 'lost')).toBeInViewport({ ratio: 0.95 })
  await card.moveTo({ x: 54, y: 400 })
  await card.letGo()
  await expect(page.getByRole('dialog')).toContainText('Won: Ana Example')
  await button(page, 'Close').click()
  await button(page, 'New: 1').click()
  await expect(cardIn(page, 'new', 'Ana Example')).toBeInViewport()
  expect((await readLead(owner, lead)).stage).toBe('new')
})

test('a swipe that starts on a card scrolls the column or the board, and moves nothing', async ({
  page,
  context,
  owner,
}) => {
  for (let number = 1; number <= 10; number++) {
    await addLead(owner, `Buyer ${number}`, {
      followUp: { at: new Date(Date.now() + number * 3_600_000).toISOString() },
    })
  }
  await signIn(page, owner, 'leads')
  const device = await context.newCDPSession(page)
  const swipe = async (from: { x: number; y: number }, byX: number, byY: number) => {
    const points = [0, 0.2, 0.4, 0.6, 0.8, 1].map((share) => ({ x: from.x + byX * share, y: from.y + byY * share }))
    // Sent together, since waiting for each on a busy machine would turn the touch into a hold.
    await Promise.all(
      points.map((point, step) =>
        device.send('Input.dispatchTouchEvent', {
          type: step === 0 ? 'touchStart' : 'touchMove',
          touchPoints: [point],
        }),
      ),
    )
    await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  }

  await swipe(await middleOf(cardIn(page, 'new', 'Buyer 5')), 0, -300)
  await expect(column(page, 'new').getByText('Buyer 1', { exact: true })).not.toBeInViewport()
  await swipe({ x: 270, y: 450 }, -260, 0)
  await expect(column(page, 'new')).not.toBeInViewport({ ratio: 0.5 })
  await expect(button(page, 'New: 10')).toBeVisible()
})

test("at a desk a mouse drags at once, a colleague's move arrives live, and Enter saves a note", async ({
  page,
  owner,
}) => {
  const car = await owner.addCar()
  const seller = await addSeller(owner)
  await addLead(owner, 'Ana Example', { vehicle_ids: [car.id] })
  const theirs = await addLead(seller, 'Tom Sample')
  await page.setViewportSize({ width: 1280, height: 800 })
  await signIn(page, owner, 'leads')

  const from = await middleOf(cardIn(page, 'new', 'Ana Example'))
  const to = await middleOf(column(page, 'negotiating'))
  await page.mouse.move(from.x, from.y)
  await page.mouse.down()
  await page.mouse.move(to.x, to.y, { steps: 15 })
  await page.mouse.up()
  await expect(column(page, 'negotiating').getByRole('heading')).toHaveText('Negotiating · 1$21,900')

  await seller.post(`/leads/${theirs.id}/stage`, { stage: 'contacted' }).expect(200)
  await cardIn(page, 'contacted', 'Tom Sample').click()
  await expect(page).toHaveURL(new RegExp(`/leads/${theirs.id}$`))
  await page.getByLabel('Add a note').fill('Wants a pickup')
  await page.keyboard.press('Enter')
  await expect(page.getByTestId('entry').first()).toContainText('Wants a pickup')
  await expect(page.getByLabel('Add a note')).toHaveValue('')
})

test('a move shows before the server answers, and returns with a message when it is refused', async ({
  page,
  owner,
}) => {
  const lead = await addLead(owner, 'Ana Example')
  await signIn(page, owner, 'leads')
  let answer = () => {}
  const held = new Promise<void>((resolve) => (answer = resolve))
  await page.route('**/stage', (route) => held.then(() => route.continue()))
  await clientOf(owner.url).post('/standin/faults', { status: 409, path: `/leads/${lead.id}/stage` })

  await button(page, 'Move Ana Example to…').click()
  await page.getByRole('radio', { name: 'Contacted' }).click()
  await expect(cardIn(page, 'contacted', 'Ana Example')).toBeAttached()
  await expect(column(page, 'new').getByRole('heading')).toHaveText('New · 0')
  answer()
  await expect(page.getByRole('alert')).toContainText('Ana Example was not moved.')
  await expect(cardIn(page, 'new', 'Ana Example')).toBeVisible()
  await expect(column(page, 'contacted').getByRole('heading')).toHaveText('Contacted · 0')
})

test('a column of 120 says so before it is scrolled, and scrolling shows each lead once', async ({ page, owner }) => {
  const at = new Date(Date.now() + 86_400_000).toISOString()
  for (let number = 1; number <= 120; number++) {
    await addLead(owner, `Buyer ${number}`, { followUp: { at } })
  }
  await signIn(page, owner, 'leads')
  await expect(column(page, 'new').getByRole('heading')).toHaveText('New · 120')

  const seen = new Set<string>()
  let unbroken = 0
  await expect
    .poll(
      async () => {
        const cards = column(page, 'new').getByText(/^Buyer \d+$/)
        const names = await cards.allTextContents()
        expect(new Set(names).size).toBe(names.length)
        expect(names.length).toBeLessThan(80)
        names.forEach((name) => seen.add(name))
        // Never past a card that has not been seen, which a list that mounts only what is near could skip.
        while (seen.has(`Buyer ${unbroken + 1}`)) {
          unbroken++
        }
        await cards.evaluateAll(
          (all, last) =>
            all
              .findLast((card) => Number(card.textContent!.split(' ')[1]) <= last)
              ?.scrollIntoView({ block: 'start', inline: 'nearest' }),
          unbroken,
        )
        return seen.size
      },
      { intervals: [150], timeout: 60_000 },
    )
    .toBe(120)
})

test("Home's count opens the list of new leads, which search and filters narrow", async ({ page, owner }) => {
  await addLead(owner, 'Álvaro Example')
  await addLead(owner, 'Tom Sample')
  const contacted = await addLead(owner, 'Alva Sample')
  await owner.post(`/leads/${contacted.id}/stage`, { stage: 'contacted' }).expect(200)
  await signIn(page, owner)

  await button(page, 'New leads: 2').click()
  const cards = page.getByTestId('lead-card')
  await expect(cards).toHaveCount(2)
  await button(page, 'Search').click()
  await page.getByRole('searchbox').fill('alva')
  await expect(cards).toHaveText([/Álvaro Example/])
  await button(page, 'Remove the filter New').click()
  await expect(cards).toHaveCount(2)
  await button(page, 'Filter').click()
  await page.getByRole('radio', { name: 'Storefront' }).click()
  await button(page, 'Done').click()
  await expect(page.getByText('Nothing matches')).toBeVisible()
})

test("from a storefront enquiry to a sale, its report, and the owner's undo", async ({ page, context, owner }) => {
  const car = await owner.addCarWithPhoto()
  await signIn(page, owner)
  await expect(button(page, 'New leads: 0')).toBeVisible()
  const visitor = await context.newPage()
  await visitor.goto(`/s/${owner.business.slug}/vehicles/${car.id}/contact`)
  await visitor.getByLabel('Your name').fill('Ana Example')
  await visitor.getByLabel('Your phone').fill('2025550143')
  await visitor.getByLabel(/message/i).fill('Is it still available?')
  await button(visitor, 'Send').click()
  await page.bringToFront()

  await button(page, 'New leads: 1').click()
  await page.getByTestId('lead-card').click()
  await button(page, /Is it still available/).click()
  await expect(page).toHaveURL(/\/messages$/)
  await button(page, 'Back').click()

  await button(page, 'Done').click()
  await page.getByRole('textbox', { name: 'Next step' }).fill('Send the figures')
  await button(page, /^Tomorrow morning/).click()
  await expect(page.getByTestId('next-step')).toContainText('Send the figures')

  await button(page, /^Add a proposal/).click()
  await page.getByRole('textbox', { name: 'Price', exact: true }).fill('21,000')
  await page.getByRole('textbox', { name: 'Monthly rate' }).fill('1.5')
  await button(page, 'Save as proposal').click()
  await button(page, 'Save proposal').click()
  await expect(button(page, 'Accepted')).toBeVisible()
  await button(page, 'Back').click()
  await expect(page.getByRole('radio', { name: 'Proposal' })).toBeChecked()
  await page.getByRole('radio', { name: 'Negotiating' }).click()
  await expect(page.getByTestId('entry').first()).toContainText('Negotiating')

  await button(page, 'Mark as won').click()
  await expect(page.getByLabel('Sale price')).toHaveValue('21,000')
  await button(page, 'Confirm sale').click()
  await expect(page.getByText('Won for $21,000')).toBeVisible()
  expect((await owner.get(`/vehicles/${car.id}`)).body).toMatchObject({ status: 'sold', sale_price_cents: 2_100_000 })

  const lead = page.url()
  await page.goto(`${owner.url}/app/leads?view=report`)
  await expect(page.getByTestId('bar').filter({ hasText: 'Storefront' })).toContainText('$21,0001 lead · 1 sale')

  await page.goto(lead)
  await button(page, 'Undo sale').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Undo sale' }).click()
  await expect(page.getByRole('radio', { name: 'Negotiating' })).toBeChecked()
  expect((await owner.get(`/vehicles/${car.id}`)).body.status).toBe('available')
})
