import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ScreenFooter } from '@/components/common/layout/ScreenFooter';
import { useIsOnline } from '@/components/session/useSyncStatus';
import type { ImportRun } from './useImportRun';

interface ImportFooterProps {
  run: ImportRun;
  customerCount: number;
  onChooseFile: () => void;
}

export function ImportFooter({
  run,
  customerCount,
  onChooseFile,
}: ImportFooterProps): ReactElement {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (customerCount === 0) {
    return (
      <ScreenFooter>
        <Button label={t('chooseFile')} icon="document-text" onPress={onChooseFile} />
      </ScreenFooter>
    );
  }
  if (run.status === 'done') {
    return (
      <ScreenFooter>
        <Button
          label={t('viewCustomers')}
          onPress={() => navigation.dispatch(StackActions.popTo('Customers'))}
        />
      </ScreenFooter>
    );
  }
  if (run.status === 'importing') {
    return (
      <ScreenFooter>
        <Button label={t('pause')} icon="pause" variant="outlined" onPress={run.pauseImport} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter hint={t(isOnline ? 'existingHint' : 'offline')}>
      {!!run.errorText && <Banner tone="danger" title={run.errorText} />}
      <Button
        label={run.status === 'paused' ? t('resume') : t('start', { count: customerCount })}
        isDisabled={!isOnline}
        onPress={run.startImport}
      />
    </ScreenFooter>
  );
}
