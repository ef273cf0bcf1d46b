import { getDropoffPoint } from '@kerbline/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { fetchNearestPlace } from '../../../services/placeApi';
import { showErrorToast } from '../../../services/toasts';
import { buildDuplicateValues, buildReturnTripValues } from './jobFormValues';

/** Returns the functions that open the posting form prefilled from `job`. */
export function useJobTemplates(job) {
  const navigation = useNavigation();

  function openForm(kind, values) {
    navigation.navigate('PostJob', { template: { kind, values } });
  }

  // A job has only its pickup's zone, and the return trip's time is entered in the drop-off's.
  const dropoffLookup = useMutation({ mutationFn: fetchNearestPlace, onError: (error) => showErrorToast(error) });

  function openReturnTrip() {
    dropoffLookup.mutate(getDropoffPoint(job), {
      onSuccess: ({ tz }) => openForm('returnTrip', buildReturnTripValues(job, tz)),
    });
  }

  return {
    openDuplicate: () => openForm('duplicate', buildDuplicateValues(job)),
    openReturnTrip,
    isOpeningReturnTrip: dropoffLookup.isPending,
  };
}
