export function codeMail(code, minutes) {
  const spaced = `${code.slice(0, 4)} ${code.slice(4)}`;
  return {
    tr: [
      `Otobanko kodunuz: ${spaced}`,
      `Kodunuz: ${spaced}`,
      `Kod ${minutes} dakika geçerlidir. Kimseyle paylaşmayın. Kodu siz istemediyseniz bu e-postayı yok sayabilirsiniz.`,
    ],
    en: [
      `Your Otobanko code: ${spaced}`,
      `Your code is ${spaced}`,
      `It is good for ${minutes} minutes. Share it with nobody. If you did not ask for it, you can ignore this mail.`,
    ],
  };
}

export const noAccountMail = () => ({
  tr: [
    'Bu adresle bir Otobanko hesabı yok',
    'Bu adres için giriş kodu istendi, ancak adrese kayıtlı etkin bir hesap bulunmuyor.',
    'Üyeyseniz kayıtlı adresinizi deneyin. Değilseniz uygulamadan ücretsiz başvurabilirsiniz.',
  ],
  en: [
    'No Otobanko account uses this address',
    'Someone asked for a sign-in code for this address, but it has no active account.',
    'If you are a member, try the address that you joined with. If not, you can apply in the app for free.',
  ],
});
