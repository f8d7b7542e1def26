import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { DesignSystemProvider } from '@/components/common/theme/DesignSystemProvider';

function Wrapper({ children }: PropsWithChildren) {
  return <DesignSystemProvider appearance="light">{children}</DesignSystemProvider>;
}

export function renderWithDesignSystem(element: ReactElement) {
  return render(element, { wrapper: Wrapper });
}
