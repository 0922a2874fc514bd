import 'i18next';
import type { Messages } from '@locales/index';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}
