export const signIn = {
  subtitle: 'Sign in with your company account',
  submit: 'Sign in',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  changeAddress: 'Change server address',
  addressHint: 'Your administrator knows this address.',
  labels: {
    serverUrl: 'Server address',
    systemLogin: 'User name',
    password: 'Password',
  },
  required: {
    serverUrl: 'Enter your company’s server address.',
    systemLogin: 'Enter your user name.',
    password: 'Enter your password.',
  },
  failures: {
    invalid_address: 'Enter an address such as erp.example.com.',
    insecure_address: 'This address is not encrypted. Use one that starts with https.',
    wrong_credentials: 'The user name or password is not correct.',
    too_many_attempts: 'Too many attempts',
    unreachable: 'Cannot reach the server',
    main_system_unavailable: 'Your company’s system is not answering',
    server_error: 'The server could not sign you in',
    storage_failed: 'This phone could not save your sign-in',
  },
  advice: {
    too_many_attempts: 'Wait a few minutes, then try again.',
    unreachable: 'Check your connection and the server address.',
    main_system_unavailable: 'Your password could not be checked. Try again in a moment.',
    server_error: 'Check the server address, or try again in a moment.',
    storage_failed: 'Free up some space, then try again.',
  },
  expired: {
    title: 'Your session has ended',
    message: 'Sign in again. Anything you have not synced is safe on this phone.',
  },
  launchFailure: {
    title: 'Tereno could not open your data',
    message:
      'Nothing was deleted. Free up some space or restart the phone, then try again. Do not reinstall the app: that would delete unsynced work.',
  },
} as const;
