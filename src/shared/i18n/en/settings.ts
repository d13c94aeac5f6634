export const settings = {
  settings: {
    reminders: 'Reminders',
    theme: 'Theme',
    themes: {system: 'System', light: 'Light', dark: 'Dark'},
    systemIs: {
      light: 'Following your phone, which is light now.',
      dark: 'Following your phone, which is dark now.',
    },
    data: 'Data',
    about: 'About',
    version: 'Version',
    privacy:
      'Your vouchers, photos and messages stay on this phone. There is no account and no server, and deleting the app deletes them.',
    credits:
      'Icons: Streamline Pixel by Streamline (CC BY 4.0). Fonts: Galmuri by Lee Minseo and Nanum Gothic Coding by NHN (SIL OFL 1.1).',
  },
  erase: {
    title: 'Delete all data',
    hint: "Every voucher, photo, alert, message and reminder goes, and so do your settings. This can't be undone.",
    word: 'DELETE',
    typeWord: (word: string) => `Type ${word} to confirm`,
    done: 'All data deleted',
    failed: (cause: string) => `Some data is still there. ${cause}`,
  },
};
