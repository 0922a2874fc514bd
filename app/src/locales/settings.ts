import { defineMessages } from './defineMessages';

export const settings = defineMessages(
  {
    section: {
      languages: 'Languages',
      hidden: 'Hidden categories',
      privacy: 'Privacy',
      account: 'Account',
    },
    language: 'Language',
    system: 'System',
    audioLanguage: 'Preferred audio language',
    subtitleLanguage: 'Preferred subtitle language',
    sourceDefault: 'Source default',
    off: 'Off',
    hidden: {
      help: 'Ticked categories are hidden from browsing, the guide and search.',
      filter: 'Filter categories',
      hideAll: 'Hide all',
      showAll: 'Unhide all',
      none: 'No categories here',
      noneNext: 'Try another kind or another filter.',
      hidden: 'Hidden',
    },
  },
  {
    section: {
      languages: 'Diller',
      hidden: 'Gizli kategoriler',
      privacy: 'Gizlilik',
      account: 'Hesap',
    },
    language: 'Dil',
    system: 'Sistem',
    audioLanguage: 'Tercih edilen ses dili',
    subtitleLanguage: 'Tercih edilen altyazı dili',
    sourceDefault: 'Varsayılan',
    off: 'Kapalı',
    hidden: {
      help: 'İşaretli kategoriler listelerde, yayın akışında ve aramada görünmez.',
      filter: 'Kategorileri süz',
      hideAll: 'Tümünü gizle',
      showAll: 'Tümünü göster',
      none: 'Burada kategori yok',
      noneNext: 'Başka bir tür ya da süzgeç deneyin.',
      hidden: 'Gizli',
    },
  },
);
