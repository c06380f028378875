import { act, fireEvent, render, screen } from '@testing-library/react-native'
import * as ImagePicker from 'expo-image-picker'
import { t } from '@/lang/i18n'
import PhotoSources from '@/screens/stock/PhotoSources'

jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: jest.fn(),
}))

const openLibrary = async () => {
  const add = jest.fn()
  render(<PhotoSources draft={{ room: 30, add } as any} />)
  await act(async () => fireEvent.press(screen.getByText(t('stock.library'))))
  return add
}

test('photos are picked without the permission to read the whole library', async () => {
  const assets: any = [{ uri: 'file:///car.jpg', fileName: 'car.jpg' }]
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets })
  expect(await openLibrary()).toHaveBeenCalledWith([{ uri: 'file:///car.jpg', name: 'car.jpg' }])
  expect(screen.queryByText(t('stock.libraryDenied'))).toBeNull()
})

test('a picker that the system refuses shows the reason and the way to settings', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockRejectedValueOnce(new Error('Denied'))
  await openLibrary()
  expect(screen.getByText(t('stock.libraryDenied'))).toBeOnTheScreen()
  expect(screen.getByText(t('stock.openSettings'))).toBeOnTheScreen()
})
