import type { Page } from '@playwright/test'

/** Fills the vehicle form's required fields with the values of `CAR`. */
export const fillVehicle = async (page: Page) => {
  for (const [label, typed] of Object.entries({
    Make: 'Toyota',
    Model: 'Corolla',
    Year: '2021',
    Mileage: '38,400',
    Price: '21,900',
  })) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(typed)
  }
  for (const [label, option] of Object.entries({ Fuel: 'Gasoline', Transmission: 'Automatic' })) {
    await page.getByRole('button', { name: `${label}:` }).click()
    await page.getByRole('dialog').getByText(option, { exact: true }).click()
  }
}

/** Adds files to the vehicle form from the library. */
export const pickPhotos = async (page: Page, files: Record<string, Buffer>) => {
  const chooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Library' }).click()
  await (
    await chooser
  ).setFiles(Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'image/jpeg' })))
}
