import type { Language } from '@iptv-player/contract';
import type { Mail } from './mailer';

export type CodePurpose = 'signIn' | 'delete';

const WORDS = {
  en: {
    signIn: 'Your Iptv Media Player sign-in code',
    delete: 'Your code to delete your Iptv Media Player account',
    note: 'It works for 10 minutes. Do not share it. If you did not ask for it, ignore this message.',
  },
  tr: {
    signIn: 'Iptv Media Player giriş kodunuz',
    delete: 'Iptv Media Player hesabınızı silmek için kodunuz',
    note: 'Kod 10 dakika geçerlidir. Kimseyle paylaşmayın. Siz istemediyseniz bu iletiyi yok sayabilirsiniz.',
  },
} satisfies Record<Language, Record<CodePurpose | 'note', string>>;

export const codeMail = (
  to: string,
  code: string,
  purpose: CodePurpose,
  language: Language,
): Mail => {
  const subject = `${WORDS[language][purpose]}: ${code}`;
  return { to, subject, text: `${subject}\n\n${WORDS[language].note}\n` };
};
