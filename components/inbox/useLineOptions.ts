import type { SheetOption } from '@/components/common/overlays/OptionSheet';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';

/** The user's own lines, as the options of a sheet. */
export function useLineOptions(): SheetOption<string>[] {
  const { myLines } = useWorkspace();
  const { formatPhone } = useFormatters();
  return myLines.map(({ id, label, number }) => ({
    value: id,
    label,
    subtitle: formatPhone(number),
    icon: 'call',
  }));
}
