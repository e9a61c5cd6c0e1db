import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import { Dimensions } from 'react-native'

import { SessionAlert } from '../components/chat/SessionAlert'
import { errorBoundaryLayout } from '../components/ui/ErrorBoundary'
import { Toast } from '../components/ui/Toast'
import { DeepLinkHandler } from '../components/widget/DeepLinkHandler'
import { useHasMac } from '../hooks/common/useMac'
import { AboutScreen } from '../screens/AboutScreen'
import { BranchesScreen } from '../screens/BranchesScreen'
import { BuildLogScreen } from '../screens/BuildLogScreen'
import { ChatScreen } from '../screens/ChatScreen'
import { CommitScreen } from '../screens/CommitScreen'
import { ConnectionScreen } from '../screens/ConnectionScreen'
import { DeskChatsScreen } from '../screens/DeskChatsScreen'
import { DiffScreen } from '../screens/DiffScreen'
import { DiscoveryScreen } from '../screens/DiscoveryScreen'
import { FileScreen } from '../screens/FileScreen'
import { FolderScreen } from '../screens/FolderScreen'
import { ImageScreen } from '../screens/ImageScreen'
import { MacSwitcherScreen } from '../screens/MacSwitcherScreen'
import { MirrorFullScreen } from '../screens/MirrorFullScreen'
import { MirrorScreen } from '../screens/MirrorScreen'
import { MirrorWindowScreen } from '../screens/MirrorWindowScreen'
import { OnboardingScreen } from '../screens/OnboardingScreen'
import { ProjectScreen } from '../screens/ProjectScreen'
import { ProjectsScreen } from '../screens/ProjectsScreen'
import { ScannerScreen } from '../screens/ScannerScreen'
import { SessionsScreen } from '../screens/SessionsScreen'
import { SettingsScreen } from '../screens/SettingsScreen'
import { StepScreen } from '../screens/StepScreen'
import { ToolOutputScreen } from '../screens/ToolOutputScreen'
import { TabBar } from './TabBar'

const homeTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  screenLayout: errorBoundaryLayout,
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Chat: ChatScreen,
    Projects: ProjectsScreen,
    Screen: MirrorScreen,
    Settings: SettingsScreen,
  },
})

const SMALLEST_TABLET_SIDE = 600

function Overlays({ children }: { children: ReactNode }) {
  const hasMac = useHasMac()

  return (
    <>
      {children}
      {hasMac && <SessionAlert />}
      <Toast />
      <DeepLinkHandler />
    </>
  )
}

function isTablet(): boolean {
  const { width, height } = Dimensions.get('screen')
  return Math.min(width, height) >= SMALLEST_TABLET_SIDE
}

const useHasNoMac = () => !useHasMac()

/** Each screen declares its own params. The app starts at the first screen whose `if` passes. */
export const rootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => <Overlays>{children}</Overlays>,
  screenLayout: errorBoundaryLayout,
  groups: {
    Paired: {
      if: useHasMac,
      screens: {
        Home: homeTabs,
        MacSwitcher: MacSwitcherScreen,
        Connection: ConnectionScreen,
        Sessions: SessionsScreen,
        DeskChats: DeskChatsScreen,
        Image: { screen: ImageScreen, options: { animation: 'fade' } },
        Step: StepScreen,
        ToolOutput: ToolOutputScreen,
        Project: ProjectScreen,
        File: FileScreen,
        Diff: DiffScreen,
        Commit: CommitScreen,
        Branches: BranchesScreen,
        Folder: FolderScreen,
        BuildLog: BuildLogScreen,
        // A drag across the picture belongs to the Mac, so only the screen's edge swipes back.
        MirrorWindow: { screen: MirrorWindowScreen, options: { fullScreenGestureEnabled: false } },
        MirrorFull: {
          screen: MirrorFullScreen,
          options: {
            animation: 'fade',
            orientation: isTablet() ? 'default' : 'landscape',
            gestureEnabled: false,
            autoHideHomeIndicator: true,
          },
        },
        About: AboutScreen,
      },
    },
    Unpaired: { if: useHasNoMac, screens: { Onboarding: OnboardingScreen } },
    Pairing: { screens: { Discovery: DiscoveryScreen, Scanner: ScannerScreen } },
  },
})

type RootStack = typeof rootStack

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library learns our routes
  interface RootNavigator extends RootStack {}
}
