import { useNavigation } from '@react-navigation/native'
import FolderOpen from 'lucide-react-native/icons/folder-open'

import { Button } from '../ui/Button'

/** The way to a folder that is not listed as a project. `onLeave` closes a sheet that it is in. */
export function OtherFolderButton({ onLeave }: { onLeave?: () => void }) {
  const navigation = useNavigation()

  function browse(): void {
    onLeave?.()
    navigation.navigate('Folder')
  }

  return <Button kind="quiet" label="Chat in another folder" icon={FolderOpen} onPress={browse} />
}
