export const membership = {
  apply: {
    title: 'Üyelik başvurusu',
    step: 'Adım {{number}} / {{of}}',
    next: 'Devam et',
    change: 'Değiştir',
    send: 'Başvuruyu gönder',
    confirmEmail: 'E-postanızı doğrulayın',
    confirmAndSend: 'Doğrula ve gönder',
  },
  steps: {
    business: {
      title: 'İşletme bilgileri',
      message: 'Üyelik ücretsizdir ve yalnızca ticari işletmelere açıktır.',
    },
    contact: {
      title: 'Yetkili kişi',
      message:
        'Yetkili, hesabın ana kullanıcısı olur ve bu e-postayla giriş yapar.',
    },
    address: {
      title: 'İşletme adresi',
      message: 'Siparişte başka adres seçmezseniz faturalar bu adrese kesilir.',
    },
    review: {
      title: 'Kontrol edip gönderin',
      message: 'Ardından e-postanızı bir kodla doğrulayacağız.',
    },
  },
  form: {
    taxIdExample: 'VKN veya TCKN',
    checkDigit: {
      title: 'Vergi numarası hatalı olabilir',
      message: 'Vergi levhanızla karşılaştırın. Doğruysa devam edebilirsiniz.',
    },
    toCorrect: 'Düzeltilmeli',
    changed: 'Değiştirildi',
  },
  draft: {
    saved: 'Taslak bu telefona kaydedildi',
    offline: 'şimdi doldurun, sonra gönderin',
    discard: 'Sil',
    discardTitle: 'Taslak silinsin mi?',
    discardMessage: 'Yazdıklarınız bu telefondan silinir.',
  },
  privacy: {
    tick: 'Aydınlatma metnini okudum',
    read: 'Oku',
    readInFull: 'Aydınlatma metnini oku',
    missed: 'Göndermek için bu kutuyu işaretleyin.',
  },
  conflict: {
    taxId: {
      message:
        '{{value}} vergi numarası zaten kayıtlı. Hesap sizinse giriş yapın ya da ana kullanıcıdan sizi davet etmesini isteyin.',
      correct: 'Vergi numarasını düzelt',
    },
    email: {
      message: '{{value}} ile giriş yapın ya da başka bir adresle başvurun.',
      correct: 'Başka e-posta kullan',
    },
    notYours: 'Distribütörden destek isteyin',
  },
  status: {
    eyebrow: 'Üyelik',
    next: 'Sırada ne var?',
    history: 'Geçmiş',
    application: 'Başvurunuz',
    pending: {
      eyebrow: 'Başvuru beklemede',
      title: 'Başvurunuz distribütöre ulaştı',
      message: 'Sonucu burada görürsünüz; {{email}} adresine de yazarız.',
      action: 'Başvuruyu düzenle',
    },
    rejected: {
      eyebrow: 'Başvuru reddedildi',
      title: 'Düzeltip yeniden gönderebilirsiniz',
      correct_one: 'Bir bilgiyi düzeltip yeniden gönderin',
      correct_other: '{{count}} bilgiyi düzeltip yeniden gönderin',
      action: 'Düzelt ve yeniden gönder',
    },
    approved: {
      eyebrow: 'Başvuru onaylandı',
      title: 'Otobanko’ya hoş geldiniz',
      message: 'Üyeliğiniz başladı. Şimdi parça alacağınız servisleri seçin.',
      action: 'Yetkili servisleri seç',
    },
  },
  stages: {
    review: {
      title: 'Distribütör başvurunuzu inceler',
      subtitle: 'Teyit için sizi arayabilir',
    },
    centres: {
      title: 'Yetkili servislere başvurursunuz',
      subtitle: 'Dilediğiniz kadar servise, tek dokunuşla',
    },
    order: {
      title: 'Parça arar, sipariş verirsiniz',
      subtitle: 'İlk servis sizi onaylar onaylamaz',
    },
  },
  edit: {
    title: 'Başvuruyu düzenle',
    save: 'Değişiklikleri kaydet',
    done: 'Başvurunuz güncellendi.',
  },
  correct: {
    title: 'Başvuruyu düzelt',
    save: 'Yeniden gönder',
    done: 'Başvurunuz yeniden gönderildi.',
  },
  leave: {
    title: 'Kaydetmeden çıkılsın mı?',
    message: 'Başvurunuz eski haliyle kalır.',
    stay: 'Düzenlemeye dön',
    confirm: 'Çık',
  },
  withdraw: {
    label: 'Başvuruyu geri çek',
    title: 'Başvurunuz geri çekilsin mi?',
    message:
      'Hesabınız ve kişisel bilgileriniz silinir. Bu işlem geri alınamaz, ancak dilediğiniz zaman yeniden başvurabilirsiniz.',
  },
};
