export const gps = {
  capture: 'Capture GPS',
  cancelCapture: 'Cancel GPS capture',
  empty: 'Not captured',
  capturing: 'Locating…',
  capturingHint: 'You can keep filling in the form.',
  accuracy: 'Accurate to {{distance}}',
  accuracyAndTime: 'Accurate to {{distance}} · captured {{time}}',
  distance: { m: '{{value, number}}\u00a0m', km: '{{value, number}}\u00a0km' },
  inaccurate: {
    title: 'Use anyway?',
    message: 'This position is accurate only to {{distance}}. The signal is better outdoors.',
    accept: 'Use this position',
  },
  timeout: {
    title: 'No position',
    message: 'There was no GPS signal for 30 seconds. Move outdoors or near a window.',
  },
  locationDisabled: {
    title: 'Location is switched off',
    message: 'Turn on location in your phone’s settings.',
  },
  permission: {
    sheetTitle: 'Location',
    title: 'Location access is needed',
    message:
      'Tereno uses your location to stamp records with where the work was done and to show you on the map. It never tracks you in the background.',
  },
} as const;
