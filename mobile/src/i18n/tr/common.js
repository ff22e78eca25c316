export const common = {
  back: 'Geri',
  cancel: 'Vazgeç',
  choose: 'Seçin',
  clear: 'Temizle',
  close: 'Kapat',
  filter: 'Yazarak arayın',
  language: 'Dil',
  loading: 'Yükleniyor',
  loadFailed: 'Yüklenemedi',
  privacyNotice: 'Aydınlatma metni',
  retry: 'Tekrar dene',
  usualReasons: 'Sık kullanılan gerekçeler',
  cannotOpen: 'Bu telefonda {{address}} için uygun bir uygulama yok.',
  retryAfter_one: 'Çok fazla deneme yapıldı. Bir dakika sonra tekrar deneyin.',
  retryAfter_other:
    'Çok fazla deneme yapıldı. {{count}} dakika sonra tekrar deneyin.',
  lines_one: '{{count}} kalem',
  lines_other: '{{count}} kalem',
  subtotal: 'Ara toplam',
  vatIncluded: 'KDV dahil',
  offline: {
    banner: 'Çevrimdışı',
    note: 'bağlantı bekleniyor',
    title: 'Bağlantı yok',
    message: 'Bağlantı geldiğinde kendiliğinden yüklenecek.',
  },
  crash: {
    title: 'Bir sorun oluştu',
    message: 'Bu ekran gösterilemedi. Kaydettikleriniz güvende.',
  },
  code: {
    title: 'E-postanıza bakın',
    label: '8 haneli kod',
    hint: 'Kod tek kullanımlıktır ve 10 dakika geçerlidir.',
    missing: 'E-posta gelmedi mi? İstenmeyen klasörüne de bakın.',
    resend: 'Yeni kod gönder',
    resendIn: 'Yeni kod için {{seconds}} sn',
    resent: 'Yeni kod gönderildi.',
  },
  address: {
    new: 'Yeni adres',
    edit: 'Adresi düzenle',
    save: 'Adresi kaydet',
    saved: 'Adres kaydedildi.',
    labelExample: 'Atölye, depo, merkez…',
    lineExample: 'Mahalle, cadde veya sokak, no',
  },
  help: {
    title: 'Sorunuz mu var?',
    subtitle: 'Distribütöre yazın',
  },
  signOut: {
    label: 'Çıkış yap',
    title: 'Çıkış yapılsın mı?',
    message:
      'Bilgileriniz bu telefondan silinir, hesabınızda kalır. Yeni bir kodla tekrar giriş yapabilirsiniz.',
  },
  deleteAccount: {
    label: 'Hesabı sil',
    title: 'Hesabınız silinsin mi?',
    message:
      'Kişisel bilgileriniz silinir, geçmiş siparişler kayıtlarda kalır. Bu işlem geri alınamaz.',
    mainMessage:
      'İşletmenin üyeliği, alt kullanıcıları ve servis onaylarıyla birlikte kapanır. Kişisel bilgileriniz silinir, geçmiş siparişler kayıtlarda kalır. Bu işlem geri alınamaz.',
  },
};
