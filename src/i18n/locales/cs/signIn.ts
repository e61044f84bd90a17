export const signIn = {
  subtitle: 'Přihlaste se firemním účtem',
  submit: 'Přihlásit se',
  showPassword: 'Zobrazit heslo',
  hidePassword: 'Skrýt heslo',
  changeAddress: 'Změnit adresu serveru',
  addressHint: 'Adresu vám sdělí správce.',
  labels: {
    serverUrl: 'Adresa serveru',
    systemLogin: 'Uživatelské jméno',
    password: 'Heslo',
  },
  required: {
    serverUrl: 'Zadejte adresu firemního serveru.',
    systemLogin: 'Zadejte uživatelské jméno.',
    password: 'Zadejte heslo.',
  },
  failures: {
    invalid_address: 'Zadejte adresu ve tvaru erp.example.com.',
    insecure_address: 'Tato adresa není šifrovaná. Použijte adresu začínající na https.',
    wrong_credentials: 'Uživatelské jméno nebo heslo není správné.',
    too_many_attempts: 'Příliš mnoho pokusů',
    unreachable: 'Server není dostupný',
    main_system_unavailable: 'Firemní systém neodpovídá',
    server_error: 'Přihlášení se na serveru nezdařilo',
    storage_failed: 'Přihlášení se nepodařilo uložit do telefonu',
  },
  advice: {
    too_many_attempts: 'Počkejte několik minut a zkuste to znovu.',
    unreachable: 'Zkontrolujte připojení a adresu serveru.',
    main_system_unavailable: 'Heslo se nepodařilo ověřit. Zkuste to za chvíli.',
    server_error: 'Zkontrolujte adresu serveru, nebo to zkuste za chvíli.',
    storage_failed: 'Uvolněte místo a zkuste to znovu.',
  },
  expired: {
    title: 'Vaše přihlášení vypršelo',
    message: 'Přihlaste se znovu. Neodeslaná práce zůstává uložená v telefonu.',
  },
  launchFailure: {
    title: 'Vaše data se nepodařilo otevřít',
    message:
      'Nic se nesmazalo. Uvolněte místo nebo restartujte telefon a zkuste to znovu. Aplikaci nepřeinstalovávejte, přišli byste o neodeslanou práci.',
  },
} as const;
