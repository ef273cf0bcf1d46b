import { useTranslation } from 'react-i18next';
import { Button } from './Button';

/** The end of a list from usePagedQuery while more pages exist. It also retries a page that failed. */
export function PaginationFooter({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      variant="link"
      label={t('common.loadMore')}
      isBusy={query.isFetchingNextPage}
      onPress={query.loadNextPage}
    />
  );
}
