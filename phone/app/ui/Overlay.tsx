import {Modal, type ModalProps} from 'react-native';

/** Unless told otherwise, an iPhone turns upright for a modal. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

/** A layer over the whole window, system bars included. Its content keeps clear of the safe area's insets. */
export const Overlay = (props: ModalProps) => (
  <Modal
    statusBarTranslucent
    navigationBarTranslucent
    supportedOrientations={ORIENTATIONS}
    {...props}
  />
);
