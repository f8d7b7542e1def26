import { skipToken } from '@reduxjs/toolkit/query';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/overlays/toast';
import { useWorkspace } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import {
  DIAL_INPUT_MAX_LENGTH,
  formatDialInput,
  parsePastedNumber,
} from '@/domain/calls/dialInput';
import { isEmergencyNumber } from '@/domain/calls/emergencyNumbers';
import { normalizePhoneNumber } from '@/domain/phone';
import { customerByNumberQuery } from '@/services/customers/customers.queries';

export interface DialInput {
  keys: string;
  formattedKeys: string;
  /** E.164; null while the keys are not a whole number. */
  number: string | null;
  customerId: string | null;
  isEmergency: boolean;
  appendKey(key: string): void;
  deleteKey(): void;
  clearKeys(): void;
  enterNumber(text: string): void;
  pasteNumber(): void;
}

export function useDialInput(initialText: string): DialInput {
  const { t } = useTranslation('calls');
  const { country } = useWorkspace().organisation;
  const [keys, setKeys] = useState(() => parsePastedNumber(initialText, country) ?? '');
  const number = normalizePhoneNumber(keys, country);
  const { currentData: customer } = useLocalQuery(customerByNumberQuery, number ?? skipToken);

  function enterNumber(text: string): void {
    const parsedKeys = parsePastedNumber(text, country);
    if (parsedKeys) setKeys(parsedKeys);
    else showToast({ message: t('dialPad.nothingToPaste') });
  }

  return {
    keys,
    formattedKeys: formatDialInput(keys, country),
    number,
    customerId: customer?.id ?? null,
    isEmergency: isEmergencyNumber(keys, country),
    appendKey: (key) => setKeys((previous) => (previous + key).slice(0, DIAL_INPUT_MAX_LENGTH)),
    deleteKey: () => setKeys((previous) => previous.slice(0, -1)),
    clearKeys: () => setKeys(''),
    enterNumber,
    pasteNumber: () => void getStringAsync().then(enterNumber, showErrorToast),
  };
}
