import FlaskConical from 'lucide-react-native/icons/flask-conical'
import Hammer from 'lucide-react-native/icons/hammer'
import Play from 'lucide-react-native/icons/play'

export const ACTION_ICONS = { build: Hammer, test: FlaskConical, run: Play, script: Play }
