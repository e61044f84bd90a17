export const gps = {
  capture: 'Zaměřit GPS',
  cancelCapture: 'Zrušit zaměřování GPS',
  empty: 'Nezaměřeno',
  capturing: 'Zaměřujeme…',
  capturingHint: 'Formulář můžete zatím vyplňovat dál.',
  accuracy: 'Přesnost {{distance}}',
  accuracyAndTime: 'Přesnost {{distance}} · zaměřeno {{time}}',
  distance: { m: '{{value, number}}\u00a0m', km: '{{value, number}}\u00a0km' },
  inaccurate: {
    title: 'Přesto použít?',
    message: 'Poloha má přesnost jen {{distance}}. Venku bývá signál lepší.',
    accept: 'Použít tuto polohu',
  },
  timeout: {
    title: 'Poloha nezjištěna',
    message: 'Signál GPS nebyl 30 sekund dostupný. Jděte ven nebo k oknu.',
  },
  locationDisabled: {
    title: 'Určování polohy je vypnuté',
    message: 'Zapněte polohu v nastavení telefonu.',
  },
  permission: {
    sheetTitle: 'Poloha',
    title: 'Povolte přístup k poloze',
    message:
      'Tereno díky poloze uloží k záznamu místo práce a ukáže vás na mapě. Na pozadí vás nikdy nesleduje.',
  },
} as const;
