import { TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';

// The bottom sheet's text input calls this on blur, and react-native-web does not have it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

// As on a phone, where it is the default: a tab that is not showing is hidden, not just covered.
enableScreens();
