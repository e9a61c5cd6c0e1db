import { Share } from 'react-native'

export async function share(message: string): Promise<void> {
  await Share.share({ message })
}
