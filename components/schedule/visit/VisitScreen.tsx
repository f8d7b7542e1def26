import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { useCustomerContact } from '@/components/customers/useCustomerContact';
import { VisitPhotos } from '@/components/media/VisitPhotos';
import type { ScreenProps } from '@/components/navigation/routes';
import { RequestReviewButton } from '@/components/reviews/RequestReviewButton';
import { RecordOutcomeSheet } from '@/components/schedule/RecordOutcomeSheet';
import { VisitLoader, type VisitProps } from '@/components/schedule/VisitLoader';
import { useStopPosition } from '@/components/schedule/useRouteStops';
import { useRefresh } from '@/components/session/useSyncStatus';
import { ChangeButtons } from './ChangeButtons';
import { RefusedChanges } from './RefusedChanges';
import { VisitFooter } from './VisitFooter';
import { VisitHeader } from './VisitHeader';
import { VisitHistory } from './VisitHistory';
import { VisitPeople } from './VisitPeople';
import { VisitResult } from './VisitResult';
import { VisitSite } from './VisitSite';

export function VisitScreen({ route }: ScreenProps<'Visit'>): ReactElement {
  return (
    <VisitLoader visitId={route.params.visitId}>
      {(visit) => <VisitDetail key={visit.id} visit={visit} />}
    </VisitLoader>
  );
}

function VisitDetail({ visit }: VisitProps): ReactElement {
  const refresh = useRefresh();
  const contact = useCustomerContact(visit.customer);
  const position = useStopPosition(visit);
  const approach = position.stop?.approach ?? null;
  const [isRecordingOutcome, setIsRecordingOutcome] = useState(false);
  return (
    <Screen>
      <VisitHeader visit={visit} position={position} />
      <ScreenScrollView onRefresh={refresh}>
        <RefusedChanges visit={visit} />
        <VisitResult visit={visit} />
        <RequestReviewButton visit={visit} />
        <VisitSite visit={visit} approach={approach} />
        <VisitPeople visit={visit} contact={contact} />
        <ChangeButtons visit={visit} />
        <VisitPhotos visitId={visit.id} />
        <VisitHistory visitId={visit.id} />
      </ScreenScrollView>
      <VisitFooter
        visit={visit}
        contact={contact}
        driveMin={approach?.drive?.duration_min ?? null}
        onRecordOutcome={() => setIsRecordingOutcome(true)}
      />
      <RecordOutcomeSheet
        visitId={isRecordingOutcome ? visit.id : null}
        onClose={() => setIsRecordingOutcome(false)}
      />
    </Screen>
  );
}
