import { noted, quoted } from '../mail/paragraphs.js';

// For each kind of history entry: what happened, and what comes next.
const NEWS = {
  submitted: {
    tr: [
      'Üyelik başvurunuz alındı',
      'Distribütör başvurunuzu inceleyecek. Sonucu e-postayla bildireceğiz.',
    ],
    en: [
      'Your membership application was received',
      'The distributor will review it, and we will e-mail you the decision.',
    ],
  },
  approved: {
    tr: [
      'Üyeliğiniz onaylandı',
      'Şimdi uygulamayı açın ve parça almak istediğiniz yetkili servislere başvurun.',
    ],
    en: [
      'Your membership was approved',
      'Next, open the app and apply to the service centres that you want to buy from.',
    ],
  },
  rejected: {
    tr: [
      'Üyelik başvurunuz reddedildi',
      'Bilgilerinizi uygulamada düzeltip yeniden gönderebilirsiniz.',
    ],
    en: [
      'Your membership application was rejected',
      'You can correct it in the app and send it again.',
    ],
  },
  reopened: {
    tr: [
      'Başvurunuz yeniden incelemeye alındı',
      'Sonucu e-postayla bildireceğiz.',
    ],
    en: ['Your application was reopened', 'We will e-mail you the decision.'],
  },
  suspended: {
    tr: [
      'Üyeliğiniz askıya alındı',
      'Kullanıcılarınız giriş yapamaz. Açık siparişleriniz servislerde işlem görmeye devam eder. Sorularınız için bu e-postayı yanıtlayın.',
    ],
    en: [
      'Your membership was suspended',
      'Your users cannot sign in. The centres can still finish your open orders. Reply to this mail with any questions.',
    ],
  },
  reactivated: {
    tr: [
      'Üyeliğiniz yeniden etkinleştirildi',
      'Siz ve alt kullanıcılarınız yeniden giriş yapabilirsiniz.',
    ],
    en: [
      'Your membership was reactivated',
      'You and your sub-users can sign in again.',
    ],
  },
  released: {
    tr: [
      'Hesabınız kapatıldı',
      'Vergi numarası artık bu hesaba bağlı değil. Sorularınız için bu e-postayı yanıtlayın.',
    ],
    en: [
      'Your account was closed',
      'It no longer holds the tax ID. Reply to this mail with any questions.',
    ],
  },
};

const BAD_NEWS = ['rejected', 'suspended', 'released'];

export function membershipMail(kind, business, reason) {
  const remark = BAD_NEWS.includes(kind) ? quoted(reason) : noted(reason);
  const inLanguage = language => {
    const [news, nextStep] = NEWS[kind][language];
    return [news, `${business.name}: ${news}.`, remark[language], nextStep];
  };
  return { tr: inLanguage('tr'), en: inLanguage('en') };
}

export const emailRemovedMail = ({ name }) => ({
  tr: [
    'E-posta adresiniz değiştirildi',
    `Distribütör, ${name} hesabının e-posta adresini değiştirdi. Bu adresle artık giriş yapılamaz.`,
    'Bunu siz istemediyseniz hemen bu e-postayı yanıtlayın.',
  ],
  en: [
    'Your sign-in address was replaced',
    `The distributor replaced the e-mail address of ${name}. This address can no longer sign in.`,
    'If you did not ask for this, reply to this mail at once.',
  ],
});

export const emailAddedMail = ({ name }) => ({
  tr: [
    'Artık bu adresle giriş yapabilirsiniz',
    `Distribütör, bu adresi ${name} hesabının ana kullanıcısına tanımladı.`,
  ],
  en: [
    'You can now sign in with this address',
    `The distributor made this the address of the main user of ${name}.`,
  ],
});
