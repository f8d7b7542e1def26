import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { TextField, type TextFieldProps } from '@/components/common/forms/TextField';
import { useKeyboardClearance } from '@/components/common/layout/useKeyboardClearance';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { useServices } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useIsOnline } from '@/components/session/useSyncStatus';
import { ADDRESS_MAX_LENGTH } from '@/domain/fields';
import { splitAddress, type AddressMatch, type SiteLocation } from '@/domain/visits/locations';
import { AddressSuggester } from '@/services/schedule/AddressSuggester';
import { serviceAreaFocusQuery } from '@/services/schedule/visits.queries';

/** Keeps the first two suggestions above the keyboard. */
const SUGGESTIONS_CLEARANCE = 100;

interface AddressFieldProps extends Pick<TextFieldProps, 'error' | 'trailing' | 'className'> {
  value: SiteLocation;
  /** Typing clears the coordinates; picking a suggestion sets them. */
  onChange: (value: SiteLocation) => void;
  label?: string;
}

/** An address input with autocomplete. Text that matches no suggestion is kept as typed. */
export function AddressField({
  value,
  onChange,
  label,
  className = '',
  ...fieldProps
}: AddressFieldProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { api } = useServices();
  const isOnline = useIsOnline();
  const focus = useLocalQuery(serviceAreaFocusQuery).data ?? null;
  const [suggester] = useState(() => new AddressSuggester(api));
  const { status, matches } = useSyncExternalStore(
    suggester.suggestions.subscribe,
    suggester.suggestions.get,
  );
  useEffect(() => () => suggester.clearSuggestions(), [suggester]);
  useKeyboardClearance(matches.length > 0 ? SUGGESTIONS_CLEARANCE : 0);

  function changeText(text: string): void {
    onChange({ address: text, lat: null, lng: null });
    if (isOnline) suggester.setQuery({ text, focus });
    else suggester.clearSuggestions();
  }

  function selectMatch(match: AddressMatch): void {
    suggester.clearSuggestions();
    Keyboard.dismiss();
    onChange(match);
  }

  function getHint(): string | undefined {
    if (value.lat !== null || value.address.trim() === '') return undefined;
    if (!isOnline) return t('address.offline');
    if (status === 'idle' || matches.length > 0) return undefined;
    return t(`address.noMatches.${status}`);
  }

  return (
    <View className={`gap-1.5 ${className}`}>
      <TextField
        {...fieldProps}
        label={label ?? t('address.label')}
        placeholder={t('address.placeholder')}
        icon="location-outline"
        value={value.address}
        hint={getHint()}
        maxLength={ADDRESS_MAX_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={changeText}
        onSubmitEditing={() => suggester.clearSuggestions()}
      />
      {matches.length > 0 && (
        <RowGroup>
          {matches.map((match) => {
            const { street, locality } = splitAddress(match.address);
            return (
              <ListRow
                key={match.address}
                aria-label={match.address}
                title={street}
                subtitle={locality}
                trailing={<Icon name="location" size={18} color="accent" />}
                onPress={() => selectMatch(match)}
              />
            );
          })}
        </RowGroup>
      )}
    </View>
  );
}
