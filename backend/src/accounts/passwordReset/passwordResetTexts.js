import { Language, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@kerbline/domain';

export const TEXTS_BY_LANGUAGE = {
  [Language.ENGLISH]: {
    mail: {
      subject: 'Reset your Kerbline password',
      introduction: 'Open this link to choose a new password for your Kerbline account:',
      closing: "The link works once and expires in 1 hour. If you didn't ask for it, you can ignore this email.",
    },
    form: {
      title: 'Choose a new password',
      message: "You'll be signed out on all your devices.",
      label: 'New password',
      hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
      error: `Use between ${MIN_PASSWORD_LENGTH} and ${MAX_PASSWORD_LENGTH} characters.`,
      submit: 'Save password',
      continueInApp: 'Continue in the app instead',
    },
    saved: { title: 'Password changed', message: 'Sign in to Kerbline with your new password.' },
    expired: {
      title: 'This link no longer works',
      message: 'It has expired or was already used. Tap "Forgot password?" in the app to get a new one.',
    },
    openApp: 'Open Kerbline',
  },
  [Language.TURKISH]: {
    mail: {
      subject: 'Kerbline şifrenizi sıfırlayın',
      introduction: 'Kerbline hesabınız için yeni bir şifre belirlemek üzere bu bağlantıyı açın:',
      closing:
        'Bağlantı tek kullanımlıktır ve 1 saat geçerlidir. Bunu siz istemediyseniz bu e-postayı yok sayabilirsiniz.',
    },
    form: {
      title: 'Yeni şifre belirleyin',
      message: 'Tüm cihazlarınızda oturumunuz kapatılacak.',
      label: 'Yeni şifre',
      hint: `En az ${MIN_PASSWORD_LENGTH} karakter.`,
      error: `${MIN_PASSWORD_LENGTH} ile ${MAX_PASSWORD_LENGTH} arasında karakter kullanın.`,
      submit: 'Şifreyi kaydet',
      continueInApp: 'Uygulamada devam et',
    },
    saved: { title: 'Şifreniz değiştirildi', message: "Yeni şifrenizle Kerbline'a giriş yapın." },
    expired: {
      title: 'Bu bağlantı artık geçerli değil',
      message: 'Süresi dolmuş veya daha önce kullanılmış. Uygulamanın giriş ekranından yeni bir bağlantı isteyin.',
    },
    openApp: "Kerbline'ı aç",
  },
};
