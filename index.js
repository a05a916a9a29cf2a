import { registerApp } from './src/app/registerApp';
import { createAppContext } from './src/commands/AppContext';
import { createNativeServices } from './src/native/createNativeServices';

registerApp(createAppContext(createNativeServices()));
