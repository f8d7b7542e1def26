import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingActionButton } from '@/components/common/layout/FloatingActionButton';
import { ActionSheet } from '@/components/common/overlays/ActionSheet';
import type { ScheduleTabParams } from '@/components/schedule/routes';
import { NextFreeTime } from '@/components/schedule/booking/NextFreeTime';
import { useWorkspace } from '@/components/session/contexts';
import { useIsOnline } from '@/components/session/useSyncStatus';

const ACTIONS = [
  { route: 'NewText', icon: 'chatbubble', tone: 'accent', needsLine: true },
  { route: 'DialPad', icon: 'call', tone: 'success', needsLine: true },
  { route: 'NewVisit', icon: 'calendar', tone: 'info', needsLine: false },
  { route: 'NewLead', icon: 'person-add', tone: 'accent', needsLine: false },
  { route: 'NewNote', icon: 'document-text', tone: 'warning', needsLine: false },
  { route: 'NewTodo', icon: 'checkbox', tone: 'success', needsLine: false },
] as const;

/** The floating "+" and its sheet. */
export function CreateButton(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const container = use(NavigationContainerRefContext);
  const { myLines } = useWorkspace();
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [firstLine, secondLine] = myLines.map((line) => line.label);

  function getSubtitle({ route, needsLine }: (typeof ACTIONS)[number]): ReactNode {
    if (needsLine && myLines.length === 0) return t('create.noLine');
    if (route === 'DialPad' && !isOnline) return t('create.offline');
    if (route === 'NewText' && myLines.length === 1) return t('create.fromOneLine', { firstLine });
    if (route === 'NewText' && myLines.length === 2)
      return t('create.fromTwoLines', { firstLine, secondLine });
    const subtitle = t(`create.actions.${route}.subtitle`);
    return route === 'NewVisit' ? <NextFreeTime fallback={subtitle} /> : subtitle;
  }

  /** On Schedule, a new visit starts with the day and the teammate that are shown. */
  function openForm({ route }: (typeof ACTIONS)[number]): void {
    const tab = container?.getCurrentRoute();
    if (route !== 'NewVisit' || tab?.name !== 'Schedule') return navigation.navigate(route);
    const { day, assigneeId } = (tab.params as ScheduleTabParams) ?? {};
    navigation.navigate(route, { day, assigneeId: assigneeId ?? undefined });
  }

  return (
    <>
      <FloatingActionButton label={t('create.title')} onPress={() => setIsSheetVisible(true)} />
      <ActionSheet
        isLarge
        isVisible={isSheetVisible}
        title={t('create.title')}
        onClose={() => setIsSheetVisible(false)}
        actions={ACTIONS.map((action) => ({
          icon: action.icon,
          tone: action.tone,
          label: t(`create.actions.${action.route}.label`),
          subtitle: getSubtitle(action),
          isDisabled: action.needsLine && myLines.length === 0,
          onPress: () => openForm(action),
        }))}
      />
    </>
  );
}
