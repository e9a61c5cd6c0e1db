/** Carries a tapped link from the panel's widget to the app. */
export const widgetLinks = new BroadcastChannel('widget-links')
