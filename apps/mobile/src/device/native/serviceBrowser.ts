import { SERVICE_TYPE } from '@farperch/protocol'
import Zeroconf from 'react-native-zeroconf'

import type { ServiceBrowser } from '../serviceBrowser'

/** `kDNSServiceErr_PolicyDenied`: Local Network is off for this app. */
const POLICY_DENIED = -65570

export const serviceBrowser: ServiceBrowser = {
  browse({ onFound, onLost, onDenied, onFailed }) {
    const zeroconf = new Zeroconf()

    zeroconf.on('resolved', ({ name, addresses, port, txt }) =>
      onFound({ name, addresses, port, txt }),
    )
    zeroconf.on('remove', onLost)
    zeroconf.on('error', ({ code, serviceName }) => {
      if (code === POLICY_DENIED) onDenied()
      // An error that names a service is about that one alone, and the search goes on.
      else if (serviceName === undefined) onFailed()
    })
    zeroconf.scan({ type: SERVICE_TYPE })

    return () => {
      zeroconf.stop()
      zeroconf.removeDeviceListeners()
    }
  },
}
