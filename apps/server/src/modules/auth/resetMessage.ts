import type { UiLanguage } from '@glosa/domain';

/** The plural forms in the messages below agree with this number. */
export const RESET_CODE_LIFETIME_MINUTES = 15;

export interface MailMessage {
  subject: string;
  text: string;
}

const STRINGS: Record<UiLanguage, { subject: string; instruction: string; disclaimer: string }> = {
  en: {
    subject: 'Your Glosa password reset code',
    instruction: `Enter this code in Glosa within ${RESET_CODE_LIFETIME_MINUTES} minutes to choose a new password:`,
    disclaimer: 'If you did not ask for it, ignore this message. Your password stays the same.',
  },
  pl: {
    subject: 'Kod do zmiany hasła w aplikacji Glosa',
    instruction: `Aby ustawić nowe hasło, wpisz ten kod w aplikacji Glosa w ciągu ${RESET_CODE_LIFETIME_MINUTES} minut:`,
    disclaimer: 'Jeśli to nie Twoja prośba, zignoruj tę wiadomość. Hasło pozostanie bez zmian.',
  },
  uk: {
    subject: 'Код для скидання пароля в Glosa',
    instruction: `Щоб створити новий пароль, введіть цей код у Glosa протягом ${RESET_CODE_LIFETIME_MINUTES} хвилин:`,
    disclaimer: 'Якщо ви не надсилали запит, проігноруйте цей лист. Ваш пароль не зміниться.',
  },
  cs: {
    subject: 'Kód pro obnovení hesla v aplikaci Glosa',
    instruction: `Pro nastavení nového hesla zadejte do ${RESET_CODE_LIFETIME_MINUTES} minut v aplikaci Glosa tento kód:`,
    disclaimer: 'Pokud jste o něj nežádali, tuto zprávu ignorujte. Vaše heslo se nezmění.',
  },
};

export function createResetMessage(code: string, language: UiLanguage): MailMessage {
  const { subject, instruction, disclaimer } = STRINGS[language];
  return { subject, text: `${instruction}\n\n${code}\n\n${disclaimer}\n` };
}
