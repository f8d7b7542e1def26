import { useEffect, useEffectEvent } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** Unlike the preset's mock, calls `onDismiss` on iOS. Fire 'requestClose' on it for Android back. */
export function FakeModal({ visible = true, onDismiss, onRequestClose, children }: ModalProps) {
  const notifyDismissed = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible && Platform.OS === 'ios') notifyDismissed();
  }, [visible]);

  const modalProps = { testID: 'modal', onRequestClose };
  return visible ? <View {...modalProps}>{children}</View> : null;
}
