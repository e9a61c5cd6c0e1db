import { ScrollView, StyleSheet, View } from 'react-native'

import { version } from '../../package.json'
import { PrivacyStatement } from '../components/settings/PrivacyStatement'
import { Logo } from '../components/ui/Logo'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { SectionLabel } from '../components/ui/SectionLabel'
import { Text } from '../components/ui/Text'
import { row, space } from '../theme'

export function AboutScreen() {
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.identity}>
          <Logo size={72} />
          <View style={styles.name}>
            <Text variant="title">Farperch</Text>
            <Text tone="faint" selectable>
              Version {version}
            </Text>
          </View>
        </View>
        <SectionLabel>Privacy</SectionLabel>
        <PrivacyStatement />
        <SectionLabel>Typefaces</SectionLabel>
        <Text variant="small" tone="secondary">
          Geist, Geist Mono and Source Serif 4, under the SIL Open Font License.
        </Text>
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  identity: { ...row, gap: space.lg },
  name: { flex: 1 },
})
