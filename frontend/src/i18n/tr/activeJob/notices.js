export const jobNotices = {
  offline: 'Aşamalar ve fotoğraflar bağlantı gelince gönderilir.',
  unsentStageTitles: {
    en_route: '{{poster}} yola çıktığınızı bilmiyor',
    resumed: '{{poster}} işe devam ettiğinizi bilmiyor',
  },
  unsentStage: 'Bu gönderilene kadar işi ve {{fee}} komisyonunuzu kaybedebilirsiniz. İnternete bağlanın veya arayın.',
  unsentStageWithoutFee: 'Bu gönderilene kadar işi kaybedebilirsiniz. İnternete bağlanın veya arayın.',
  atRiskTitle: 'Yola çıkma zamanı',
  atRisk: 'Alış saati {{time}}. Siz yola çıkana kadar {{poster}} işi başka bir sürücüye verebilir.',
  lateTitle: 'Alış saati geçti',
  late: 'Hemen yola çıkın veya {{poster}} ile görüşün. Siz çıkmadan iş iptal edilirse komisyon iade edilmez.',
  delayedTitle: 'Alış ertelendi: {{time}}',
  delayed: 'Onayınız hâlâ geçerli.',
  changedTitle: 'İş bilgileri değişti',
  changed: 'Yola çıkmadan saati, adresleri ve notları kontrol edin.',
  refundableRelease: 'İşi bırak, {{fee}} iade al',
  overlapTitle: 'Başka bir işinizle çakışıyor',
  overlap: 'Diğer işiniz: {{route}}, {{time}}.',
  problemTitle: 'Bildirildi',
  problem: '{{poster}} sorun bildiriminizi aldı ve işi iptal edebilir. Sorun çözülürse işe devam edin.',
  problemUnsentTitle: 'Sorun bildirimi henüz gönderilmedi',
  problemUnsent: '{{poster}} henüz bilmiyor. Acilse arayın.',
  cash: 'Yolcudan {{amount}} nakit alın.',
  cancelledTitle: 'Bu iş iptal edildi',
  cancelled: '{{poster}} işi iptal etti.',
  released: {
    monitor: 'Alıştan bir saat öncesine kadar onaylanmadı.',
    driver: 'İşi siz bıraktınız.',
    poster: '{{poster}} sürücüyü değiştirdi.',
  },
};

export const permissionNotices = {
  location: {
    undeterminedTitle: 'Bu iş için konuma izin verin',
    undetermined: 'Her aşamayı kanıtlar ve iş bitene kadar acenteye nerede olduğunuzu gösterir.',
    deniedTitle: 'Konum kapalı',
    denied: 'Aşamalar yine çalışır, ancak acente bunları konumsuz olarak işaretli görür.',
    allow: 'Konuma izin ver',
  },
  notifications: {
    undeterminedTitle: 'Onay hatırlatması alın',
    undetermined: 'Kerbline son onay saatinden 30 ve 10 dakika önce hatırlatır.',
    deniedTitle: 'Bildirimler kapalı',
    denied: 'Bu telefon son onay saatinden önce hatırlatma yapamaz.',
    allow: 'Bildirimlere izin ver',
  },
  exactAlarms: {
    undeterminedTitle: 'Hatırlatmaları zamanında alın',
    undetermined:
      'Android bunları son onay saatinden sonraya erteleyebilir. Önlemek için “Alarmlar ve hatırlatıcılar” iznini açın.',
    allow: 'Alarmlara izin ver',
  },
};

export const queue = {
  unsent_one: '{{count}} güncelleme gönderilmeyi bekliyor',
  unsent_other: '{{count}} güncelleme gönderilmeyi bekliyor',
  saved: 'Bu telefona kaydedildi. Bağlantı gelince Kerbline’ı açın.',
  sending: 'Şimdi gönderiliyor. Kerbline’ı açık tutun.',
  uploading: 'Fotoğrafınız yükleniyor. Kerbline’ı açık tutun.',
  failedTitle: 'Bir fotoğraf gönderilemedi',
  failedMessage: 'Fotoğraf bu telefonda duruyor. İşin sonraki güncellemeleri o gönderilene kadar bekler.',
  retry: 'Tekrar dene',
  rejected_one: 'Bir güncelleme kabul edilmedi',
  rejected_other: '{{count}} güncelleme kabul edilmedi',
  dismiss: 'Anladım',
};
