export const offline = {
  banner: 'No connection. You can only see what was last saved.',
  signedOutBanner: 'No connection. You need one to sign in.',
  savedOnPhone: 'Saved on this phone',
  savedOnPhoneHint: 'We will send it when you are back online.',
  startRejected: 'Your start ({{time}}) could not be recorded',
  finishRejected: 'Your finish ({{time}}) could not be recorded',
  rejectedHint: 'If you were there, the organiser can record it for you.',
  dismiss: 'OK',
};

/** Failures that the app detects itself. The server never returns these codes. */
export const offlineErrors = {
  connection_required: 'This needs a connection. Check your signal or Wi-Fi, then try again.',
  connection_timeout: 'This is taking too long. Check your signal or Wi-Fi, then try again.',
  session_changed: 'You have been signed out. Please sign in again.',
  device_error: 'That did not work on this device. Please try again.',
};
