export const account = {
  offline: 'değişiklik için bağlantı gerekir',
  addresses: {
    title: 'Adresler',
    subtitle: 'Kargo ve fatura adresleriniz',
    business: 'İşletme adresi',
    edit: 'Düzenle: {{label}}',
    remove: {
      named: 'Sil: {{label}}',
      label: 'Adresi sil',
      title: 'Adres silinsin mi?',
      message: 'Daha önce verilen siparişler bundan etkilenmez.',
      done: 'Adres silindi.',
    },
  },
  subUsers: {
    title: 'Alt kullanıcılar',
    subtitle: 'Adınıza sipariş veren çalışanlar',
    seats: {
      used: '{{used}} / {{limit}} kullanılıyor',
      full: 'Sınırı distribütör belirler. Artırmak için distribütöre yazın.',
    },
    empty: {
      title: 'Henüz alt kullanıcı yok',
      message:
        'Alt kullanıcılar kendi hesaplarıyla giriş yapar, servislerinizde parça arayıp sipariş verir.',
    },
    invite: {
      title: 'Alt kullanıcı davet et',
      responsibility:
        'Alt kullanıcılarınızın tüm işlemlerinden ana kullanıcı olarak siz sorumlusunuz.',
      name: 'Adı soyadı',
      emailHint: 'Bu adresle giriş yapacak.',
      send: 'Daveti gönder',
      done: '{{email}} adresine davet gönderildi.',
    },
    deactivate: {
      label: 'Pasife al',
      title: 'Kullanıcı pasife alınsın mı?',
      message:
        'Oturumu hemen kapanır ve yeri boşalır. Verdiği siparişler etkilenmez.',
      done: '{{name}} pasife alındı.',
    },
    reactivate: {
      label: 'Aktife al',
      done: '{{name}} yeniden giriş yapabilir.',
    },
  },
};
