import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { updateProfile } from '../services/accountApi';
import { useIsOnline } from './useIsOnline';
import { useStoreProfileFields } from './useProfileMutations';

/**
 * Saves the app's language in the profile of `user`, for mail and WhatsApp. A change of `user.language` alone
 * does not trigger it, so that two phones with different languages do not overwrite each other in a loop.
 */
export function useLanguageSync(user) {
  const { language } = useTranslation().i18n;
  const storeProfileFields = useStoreProfileFields();
  const canSave = useIsOnline() && Boolean(user);

  const saveLanguage = useEffectEvent(() => {
    if (user.language !== language) {
      // A failure is repeated at the next start or reconnect.
      updateProfile({ language }).then(storeProfileFields, () => {});
    }
  });
  useEffect(() => {
    if (canSave) {
      saveLanguage();
    }
  }, [language, canSave]);
}
