export const recordForm = {
  editTitle: 'Edit record',
  draftSaved: 'Draft saved',
  draftRestored: 'Restored the draft that you left {{time}}.',
  draftFailed: 'The draft could not be saved. Free up storage before you leave this form.',
  refused: 'The server did not accept this change. Correct it and save again.',
  refusedAmount:
    'This record is paid or being paid, so its amount and currency cannot change. Save to send your other changes.',
  agendaChanged: 'This agenda’s fields have changed. Keep the draft and open it again.',
  waitingForGps: 'Waiting for GPS…',
  skipGps: 'Skip GPS',
  unconfirmedFix: {
    title: 'Save without the new position?',
    message:
      'It is inaccurate, so it was not filled in. You can still use it, or capture it again, in the form.',
    confirm: 'Save without it',
  },
  saved: 'Record saved',
  savedOffline: 'Saved on this phone. It will sync later.',
  recordRemoved:
    'This record was deleted, or you no longer have access to it. Your draft is still here.',
  readOnly: {
    title: 'Draft',
    message:
      'This draft cannot be saved. Copy what you need, or ask your administrator for access.',
    discardQuestion: 'Discard this draft?',
  },
  leave: {
    title: 'Leave without saving?',
    message: 'A draft stays on this phone only. You will find it under Drafts in Agendas.',
    keepDraft: 'Keep as draft',
    keepEditing: 'Keep editing',
  },
  errors: {
    required: '{{label}} is required.',
    too_long: 'Use at most {{maxLength}} characters.',
    too_long_unknown_limit: 'This text is too long. Shorten it.',
    invalid_number: 'Enter a number of up to 15 digits, such as 1234.50.',
    ambiguous_number: 'The comma could mean thousands or decimals. Write it like 1234 or 1.234.',
    invalid_date: 'Choose a valid date.',
    invalid_choice: 'Choose one of the listed options.',
    invalid_phone: 'Use 6 to 20 characters: digits, spaces, + and -.',
    invalid_email: 'Enter an address such as name@example.com.',
    invalid_url: 'Start the address with https:// or http:// and leave out spaces.',
    invalid_location: 'This position is not valid. Capture it again.',
    invalid_value: 'This value was not accepted. Enter a different one.',
    read_only: 'This field can no longer be changed.',
    unknown_field: 'This field is no longer part of the agenda.',
    unknown_user: 'This person is no longer available. Choose someone else.',
    unknown_reference: 'This record is no longer available. Choose another one.',
  },
} as const;
