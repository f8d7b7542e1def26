import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import type { VisitProps } from '@/components/schedule/VisitLoader';
import { openNavigation } from '@/components/schedule/openNavigation';
import { OUTCOME_APPEARANCES } from '@/components/schedule/outcome/outcomeAppearances';
import { formatDrive } from '@/components/schedule/visitText';
import { useFormatters } from '@/components/session/useFormatters';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { findSite, listCustomerSites } from '@/domain/customers/customerDetails';
import { splitAddress } from '@/domain/visits/locations';
import type { Approach } from '@/domain/visits/route';
import { joinDetails } from '@/i18n/joinDetails';
import { previousCustomerVisitQuery } from '@/services/schedule/visits.queries';

/** What to know before arriving, and how to get there. */
export function VisitSite({
  visit,
  approach,
}: VisitProps & { approach: Approach | null }): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { formatDayLabel } = useFormatters();
  const { currentData: lastVisit } = useLocalQuery(previousCustomerVisitQuery, {
    customerId: visit.customer_id,
    beforeMs: visit.start,
  });
  const site = visit.customer && findSite(listCustomerSites(visit.customer), visit.address);
  const { street, locality } = splitAddress(visit.address);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="key"
          tone={site?.site_notes ? 'warning' : 'neutral'}
          title={t('visit.siteNotes')}
          subtitle={site?.site_notes || t('visit.addSiteNotes')}
          subtitleLineCount={0}
          hasChevron
          onPress={() => navigation.navigate('EditCustomer', { customerId: visit.customer_id })}
        />
        {lastVisit?.outcome && (
          <ListRow
            {...OUTCOME_APPEARANCES[lastVisit.outcome]}
            title={t('visit.lastVisit', { outcome: t(`outcomes.${lastVisit.outcome}.label`) })}
            subtitle={joinDetails(
              formatDayLabel(lastVisit.start),
              lastVisit.outcome_note ?? lastVisit.title,
            )}
            hasChevron
            onPress={() =>
              navigation.dispatch(StackActions.push('Visit', { visitId: lastVisit.id }))
            }
          />
        )}
      </RowGroup>
      <RowGroup>
        <ListRow
          title={street}
          titleLineCount={0}
          subtitle={joinDetails(locality, approach && formatDrive(approach.drive?.duration_min))}
          subtitleLineCount={0}
          onPress={() => openNavigation(visit)}
          trailingControl={
            <Button
              size="compact"
              variant="subtle"
              icon="navigate"
              label={t('address.navigate')}
              onPress={() => openNavigation(visit)}
            />
          }
        />
      </RowGroup>
    </>
  );
}
