import { useRef } from 'react';
import { Platform } from 'react-native';
import LibraryModal from 'react-native-modal';

// The library calls `onModalHide` as it asks iOS to dismiss the modal. Until iOS has done so, it
// presents nothing else, and a picker that was asked for meanwhile never answers.
function IosModal({ onModalHide, ...props }) {
  const isPresented = useRef(false);
  return (
    <LibraryModal
      {...props}
      onShow={() => (isPresented.current = true)}
      onModalHide={() => isPresented.current || onModalHide()}
      onDismiss={() => {
        isPresented.current = false;
        if (!props.isVisible) onModalHide();
      }}
    />
  );
}

export default Platform.OS === 'ios' ? IosModal : LibraryModal;
