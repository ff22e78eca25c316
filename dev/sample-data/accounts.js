/** The test logins that the preview lists. Their codes arrive in the local inbox. */
export const ACCOUNTS = {
  main: {
    role: 'main',
    label: 'Main user',
    email: 'servis@isikoto.example',
    hint: 'Işık Oto Servis. Search 1k0-698 151a',
  },
  sub: {
    role: 'sub',
    label: 'Sub-user',
    email: 'atolye@isikoto.example',
    hint: 'Orders for Işık Oto Servis',
  },
  kuzey: {
    role: 'centre_staff',
    label: 'Centre staff',
    email: 'parca@kuzey.example',
    hint: 'Kuzey Otomotiv: card optional',
  },
  baskent: {
    role: 'centre_staff',
    label: 'Centre staff',
    email: 'parca@baskent.example',
    hint: 'Başkent: card required, no shipping',
  },
  korfez: {
    role: 'centre_staff',
    label: 'Centre staff',
    email: 'parca@korfez.example',
    hint: 'Körfez Oto: no card payment',
  },
  admin: {
    role: 'admin',
    label: 'Administrator',
    email: 'uyelik@distributor.example',
    hint: 'Reviews membership',
  },
  pending: {
    role: 'main',
    label: 'Pending applicant',
    email: 'satinalma@egeyedek.example',
    hint: 'Ege Yedek Parça',
  },
  rejected: {
    role: 'main',
    label: 'Rejected applicant',
    email: 'servis@yildizoto.example',
    hint: 'Has two details to correct',
  },
};
