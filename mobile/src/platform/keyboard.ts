// Edge-to-edge Android does not resize the window for the keyboard, so the app makes the room itself.
export {
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
