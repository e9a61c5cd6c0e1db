import { useNavigation } from '@react-navigation/native'
import FolderOpen from 'lucide-react-native/icons/folder-open'

import { Button } from '../ui/Button'

/** Opens the picker for folders that are not projects. `onLeave` closes any enclosing sheet. */
export function OtherFolderButton({ onLeave }: { onLeave?: () => void }) {
  const navigation = useNavigation()

  function browse(): void {
    onLeave?.()
    navigation.navigate('Folder')
  }

  return <Button kind="quiet" label="Chat in another folder" icon={FolderOpen} onPress={browse} />
}
