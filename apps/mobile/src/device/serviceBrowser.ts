export type ServiceBrowser = object
