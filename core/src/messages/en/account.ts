export const account = {};

export const accountErrors = {
  invalid_contact_email: 'Enter a full e-mail address, such as name@example.org.',
  invalid_contact_phone: 'Enter a full mobile number, such as 07700 900123.',
  mobile_number_required: 'We cannot text this number. Use a UK mobile number or an e-mail address.',
  sms_codes_unavailable: 'We cannot send texts at the moment. Please use an e-mail address.',
  email_codes_unavailable: 'We cannot send e-mail at the moment. Please use a mobile number.',
  code_send_failed: "Can't send code, try again",
  resend_too_soon: 'We have just sent a code. You can ask for another in {{seconds}} s.',
  code_malformed: 'Enter all 6 digits of the code.',
  code_incorrect: 'That code is not right. Tries left: {{attemptsLeft}}.',
  code_expired: 'That code has expired. Please ask for a new one.',
  code_attempts_exhausted: 'Too many wrong tries for this code. Please ask for a new one.',
  code_daily_limit: 'Too many tries today. Try again tomorrow, or ask a coordinator to unlock your sign-in.',
  contact_in_use:
    'Another account already uses this. Sign in to that account and delete it first, or use something else.',
  last_contact: 'You need at least one way to sign in.',
  agreement_required: 'Please tick the box to agree.',
  interest_needs_agreement: 'This interest can reveal your religion, so we need your agreement to save it.',
  successor_required: 'You are the only coordinator. Choose who takes over before you delete your account.',
  successor_unavailable: 'This person cannot take over. Please choose someone else.',
};

export const accountNotices = {
  suspended_contact_returned: {
    title: 'A paused person has come back',
    body: 'Someone is using the contact details of an account that was deleted while paused. The audit log shows who.',
  },
};
