export const APPLICATION_ID = 'app.tallybell';
export const WIDGET_BUNDLE_ID = `${APPLICATION_ID}.widget`;
export const APP_GROUP_ID = `group.${APPLICATION_ID}`;
export const URL_SCHEME = 'tallybell';
export const NOTIFICATION_ICON_NAME = 'ic_notification';
