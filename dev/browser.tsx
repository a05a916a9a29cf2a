import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { registerApp } from '../src/app/registerApp';
import { createPreviewContext } from './preview/createPreviewContext';
import { PreviewFrame } from './preview/PreviewFrame';

const MIN_FRAMED_WINDOW_WIDTH = 760;

// BottomSheetTextInput calls this on blur, and react-native-web does not define it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

async function startApp(): Promise<void> {
  const context = await createPreviewContext();
  window.previewContext = context;
  registerApp(context);
}

if (window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
  registerRootComponent(PreviewFrame);
} else {
  void startApp();
}
