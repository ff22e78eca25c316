export const inviteMail = (business, { email }) => ({
  tr: [
    `${business.name} sizi Otobanko’ya davet etti`,
    `Artık ${business.name} adına orijinal parça arayabilir ve sipariş verebilirsiniz.`,
    `Otobanko uygulamasını açın ve ${email} adresiyle giriş yapın. Şifre gerekmez; size tek kullanımlık bir kod göndeririz.`,
  ],
  en: [
    `${business.name} invited you to Otobanko`,
    `You can now search and order original parts for ${business.name}.`,
    `Open the Otobanko app and sign in as ${email}. There is no password: we e-mail you a one-time code.`,
  ],
});
