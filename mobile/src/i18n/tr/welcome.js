export const welcome = {
  headline: 'Orijinal parça, doğrudan yetkili servisten.',
  promises: {
    search: 'Parça numarasıyla fiyat ve stok',
    delivery: 'Depodan alın ya da kargoyla gelsin',
    free: 'Ücretsiz, yalnızca ticari işletmelere',
  },
  signIn: 'Giriş yap',
  how: 'E-postanıza tek kullanımlık bir kod göndeririz.',
  emailExample: 'ad@firma.com',
  sendCode: 'Kod gönder',
  notMember: 'Henüz üye değil misiniz?',
  apply: 'Üyelik başvurusu yap',
  expired:
    'Oturumunuz sona erdi. Kaldığınız yerden devam etmek için giriş yapın.',
};
