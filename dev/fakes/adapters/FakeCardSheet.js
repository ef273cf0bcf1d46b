import { BottomSheet, Button, TextField } from '@kerbline/frontend/src/components/ui';
import { apiClient } from '@kerbline/frontend/src/services/apiClient';
import { useState } from 'react';
import { ACCEPTED_CARD_NUMBER, DECLINED_CARD_NUMBER } from '../gateways/fakeFeeGateway';

/** Replaces Stripe's PaymentSheet. It submits a test card to the development backend's fake processor. */
export function FakeCardSheet({ payment, onResult }) {
  const [typedNumber, setTypedNumber] = useState('');
  const [isTypedNumberInvalid, setIsTypedNumberInvalid] = useState(false);
  const [submittedNumber, setSubmittedNumber] = useState(null);

  function submitCard(cardNumber) {
    if (submittedNumber) {
      return;
    }
    setSubmittedNumber(cardNumber);
    apiClient.post(`/dev/fee-intents/${payment.providerIntentId}/card`, { cardNumber }).then(
      () => onResult('submitted'),
      () => onResult('failed'),
    );
  }

  function submitTypedCard() {
    const cardNumber = typedNumber.replace(/\D/g, '');
    const isTestCard = [ACCEPTED_CARD_NUMBER, DECLINED_CARD_NUMBER].includes(cardNumber);
    return isTestCard ? submitCard(cardNumber) : setIsTypedNumberInvalid(true);
  }

  return (
    <BottomSheet
      title="Test card"
      subtitle="No money moves in development."
      onClose={() => !submittedNumber && onResult('cancelled')}
    >
      <TextField
        label="Card number"
        inputMode="numeric"
        placeholder="4242 4242 4242 4242"
        value={typedNumber}
        error={isTypedNumberInvalid ? 'Use 4242 4242 4242 4242 or 4000 0000 0000 0002.' : undefined}
        onChangeText={setTypedNumber}
        onSubmitEditing={submitTypedCard}
      />
      {typedNumber !== '' && <Button variant="tonal" label="Pay with this card" onPress={submitTypedCard} />}
      <Button
        icon="card"
        label="Pay with Visa 4242"
        isBusy={submittedNumber === ACCEPTED_CARD_NUMBER}
        onPress={() => submitCard(ACCEPTED_CARD_NUMBER)}
      />
      <Button
        variant="outline"
        label="Pay with declined card 0002"
        isBusy={submittedNumber === DECLINED_CARD_NUMBER}
        onPress={() => submitCard(DECLINED_CARD_NUMBER)}
      />
    </BottomSheet>
  );
}
