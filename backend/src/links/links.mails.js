import { quoted } from '../mail/paragraphs.js';

const APPLY_AGAIN = {
  tr: 'Uygulamadan yeniden başvurabilirsiniz.',
  en: 'You can apply again in the app.',
};

const DECISIONS = {
  approved: {
    tr: [
      'başvurunuzu onayladı',
      'Artık bu serviste parça arayabilir ve sipariş verebilirsiniz.',
    ],
    en: [
      'approved your application',
      'You can now search and order at this centre.',
    ],
  },
  rejected: {
    tr: ['başvurunuzu reddetti', APPLY_AGAIN.tr],
    en: ['rejected your application', APPLY_AGAIN.en],
  },
  revoked: {
    tr: ['onayınızı kaldırdı', APPLY_AGAIN.tr],
    en: ['revoked your approval', APPLY_AGAIN.en],
  },
};

export const linkAppliedMail = ({ name }) => ({
  tr: [
    `Yeni müşteri başvurusu: ${name}`,
    `${name} sizden parça almak istiyor. Başvuruyu uygulamada Başvurular sekmesinden yanıtlayabilirsiniz.`,
  ],
  en: [
    `New buyer application: ${name}`,
    `${name} would like to buy from you. You can answer under Applications in the app.`,
  ],
});

export function linkDecidedMail({ status, reason }, centre) {
  const inLanguage = language => {
    const [decided, nextStep] = DECISIONS[status][language];
    return [
      `${centre.name} ${decided}`,
      `${centre.name} ${decided}.`,
      quoted(reason)[language],
      nextStep,
    ];
  };
  return { tr: inLanguage('tr'), en: inLanguage('en') };
}
