import { Language } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { BottomSheet, OptionList } from '../../components/ui';
import { DEVICE_LANGUAGE, saveLanguagePreference, useLanguagePreference } from '../../hooks/useLanguage';

/** Each language is named in itself, so that its speakers find it. */
export const LANGUAGE_NAMES = { [Language.ENGLISH]: 'English', [Language.TURKISH]: 'Türkçe' };

export function LanguageSheet({ onClose }) {
  const { t } = useTranslation();
  const preference = useLanguagePreference();
  const options = [
    { value: DEVICE_LANGUAGE, label: t('profile.deviceLanguage') },
    ...Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label })),
  ];

  async function selectLanguage(selectedPreference) {
    await saveLanguagePreference(selectedPreference);
    onClose();
  }

  return (
    <BottomSheet title={t('profile.language')} subtitle={t('profile.languageHint')} onClose={onClose}>
      <OptionList label={t('profile.language')} options={options} value={preference} onChange={selectLanguage} />
    </BottomSheet>
  );
}
