export const centres = {
  eyebrow: 'Yetkili servisler',
  title: 'Servislerinizi seçin',
  search: 'Servis, il veya marka',
  apply: 'Başvur',
  applyAgain: 'Yeniden başvur',
  applied: 'Başvurunuz iletildi. Sonucu e-postayla bildireceğiz.',
  searchHere: 'Parça ara',
  firstStep: {
    eyebrow: 'Üyeliğiniz onaylandı',
    title: 'Şimdi bir servise başvurun',
    message: 'İlk onayı aldığınızda parça arayıp sipariş verebilirsiniz.',
  },
  empty: {
    title: 'Servis bulunamadı',
    noMatch: 'Başka bir ad, il veya marka deneyin.',
    noneYet: 'Distribütörün eklediği servisler burada listelenir.',
  },
};
