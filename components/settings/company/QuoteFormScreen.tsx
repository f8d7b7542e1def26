import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenFooter } from '@/components/common/layout/ScreenFooter';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { EmptyState } from '@/components/common/states/EmptyState';
import { useServices, useWorkspace } from '@/components/session/contexts';
import { copyText } from '@/components/session/copyText';
import { showErrorToast } from '@/components/session/errorText';
import { useLocalValue } from '@/components/session/useLocalValue';
import { getQuoteFormUrl } from '@/domain/quotes/quoteFormUrl';

/** The local value that is true once this phone has shared or copied the link. */
export const QUOTE_FORM_SHARED_KEY = 'quote_form_shared';

export function QuoteFormScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { environment } = useServices();
  const { organisation } = useWorkspace();
  const [, setIsShared] = useLocalValue<boolean>(QUOTE_FORM_SHARED_KEY);
  const url = getQuoteFormUrl(environment.serverUrl, organisation.id);

  async function shareLink(): Promise<void> {
    const { action } = await Share.share({
      message: t('quoteForm.shareMessage', { company: organisation.name, url }),
    });
    if (action === Share.sharedAction) await setIsShared(true);
  }

  async function copyLink(): Promise<void> {
    await copyText(url);
    await setIsShared(true);
  }

  return (
    <Screen>
      <GradientHeader title={t('data.QuoteForm.title')} />
      <ScreenScrollView>
        <SurfaceCard className="gap-3 p-4">
          <EmptyState
            isCompact
            illustration="board"
            title={t('quoteForm.title')}
            message={t('quoteForm.message')}
          />
          <View className="rounded-input bg-surface-muted px-3.5 py-3">
            <AppText variant="subhead" weight="medium" selectable>
              {url}
            </AppText>
          </View>
        </SurfaceCard>
        <RowGroup>
          <ListRow
            icon="copy"
            title={t('quoteForm.copy')}
            onPress={() => copyLink().catch(showErrorToast)}
          />
          <ListRow
            icon="eye"
            tone="info"
            title={t('quoteForm.preview')}
            trailing={<Icon name="open-outline" size={16} />}
            onPress={() => openURL(url).catch(showErrorToast)}
          />
        </RowGroup>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('quoteForm.share')}
          icon="share-outline"
          onPress={() => shareLink().catch(showErrorToast)}
        />
      </ScreenFooter>
    </Screen>
  );
}
