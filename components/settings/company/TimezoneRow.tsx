import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/common/forms/SearchField';
import { Spinner } from '@/components/common/indicators/Spinner';
import { ListRow } from '@/components/common/lists/ListRow';
import { OptionSheet } from '@/components/common/overlays/OptionSheet';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { useWorkspace } from '@/components/session/contexts';
import { useNow } from '@/components/session/useNow';
import { useRequest } from '@/components/session/useRequest';
import { listTimezones, updateCompany, type TimezoneOption } from '@/domain/requests/admin';
import { normalizeSearchText } from '@/domain/search';
import { formatInstant } from '@/domain/time';
import { joinDetails } from '@/i18n/joinDetails';

const MAX_OPTION_COUNT = 12;

export function TimezoneRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { timezone } = useWorkspace().organisation;
  const nowMs = useNow();
  const confirm = useConfirm();
  const listing = useRequest(listTimezones);
  const update = useRequest(updateCompany);
  const [timezones, setTimezones] = useState<TimezoneOption[] | null>(null);
  const [searchText, setSearchText] = useState('');
  const isPending = listing.isPending || update.isPending;
  const formatLocalTime = (id: string): string =>
    t('timezone.now', { time: formatInstant(nowMs, id, 'h:mm a') });

  async function openSheet(): Promise<void> {
    const response = await listing.send(null);
    setSearchText('');
    if (response) setTimezones(response.output);
  }

  async function changeTimezone(id: string): Promise<void> {
    if (id === timezone) return;
    const isConfirmed = await confirm({
      title: t('timezone.confirmTitle', { city: getCityName(id) }),
      message: t('timezone.confirmMessage'),
      confirmLabel: t('timezone.confirm'),
      icon: 'globe-outline',
    });
    if (isConfirmed) await update.send({ timezone: id });
  }

  const query = normalizeSearchText(searchText.trim());
  const options = (timezones ?? [])
    .map(({ id, name }) => ({ value: id, label: getCityName(id), subtitle: name }))
    .filter(({ value, label, subtitle }) =>
      normalizeSearchText(`${label} ${subtitle} ${value}`).includes(query),
    )
    .sort((first, second) => Number(second.value === timezone) - Number(first.value === timezone))
    .slice(0, MAX_OPTION_COUNT);

  return (
    <>
      <ListRow
        icon="globe"
        title={t('timezone.title')}
        subtitle={joinDetails(getCityName(timezone), formatLocalTime(timezone))}
        trailing={isPending && <Spinner />}
        hasChevron={!isPending}
        onPress={openSheet}
      />
      <OptionSheet
        isVisible={timezones !== null}
        onClose={() => setTimezones(null)}
        title={t('timezone.title')}
        header={
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('timezone.search')}
          />
        }
        options={options}
        emptyMessage={t('timezone.noMatch')}
        value={timezone}
        onChange={changeTimezone}
      />
    </>
  );
}

function getCityName(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
