import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { BackupScreen } from '../../features/backup/screens/BackupScreen';
import { PaywallScreen } from '../../features/paywall/screens/PaywallScreen';
import { PhotoCompareScreen } from '../../features/photos/screens/PhotoCompareScreen';
import { PhotoViewerScreen } from '../../features/photos/screens/PhotoViewerScreen';
import { AddPlantScreen } from '../../features/plants/screens/AddPlantScreen';
import { EditPlantScreen } from '../../features/plants/screens/EditPlantScreen';
import { PlantDetailScreen } from '../../features/plants/screens/PlantDetailScreen';
import { PropagationDetailScreen } from '../../features/propagation-detail/screens/PropagationDetailScreen';
import { AddPropagationScreen } from '../../features/propagation-form/screens/AddPropagationScreen';
import { EditPropagationScreen } from '../../features/propagation-form/screens/EditPropagationScreen';
import { RootRevealScreen } from '../../features/root-reveal/screens/RootRevealScreen';
import { AboutScreen } from '../../features/settings/screens/AboutScreen';
import { ExportScreen } from '../../features/settings/screens/ExportScreen';
import { LegalTextScreen } from '../../features/settings/screens/LegalTextScreen';
import { AllSpeciesStatsScreen } from '../../features/stats/screens/AllSpeciesStatsScreen';
import { SpeciesStatsScreen } from '../../features/stats/screens/SpeciesStatsScreen';
import type { StackParamList } from '../../shared/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

// No screen uses a native modal presentation: on iOS it would cover sheets, dialogs and snackbars.
export function StackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="PropagationDetail" component={PropagationDetailScreen} />
      <Stack.Screen name="AllSpeciesStats" component={AllSpeciesStatsScreen} />
      <Stack.Screen name="SpeciesStats" component={SpeciesStatsScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="LegalText" component={LegalTextScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      {/* The full-screen back swipe of iOS 26 would compete with the drags on these screens. */}
      <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
        <Stack.Screen name="PlantDetail" component={PlantDetailScreen} />
        <Stack.Screen name="PhotoCompare" component={PhotoCompareScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="AddPropagation" component={AddPropagationScreen} />
        <Stack.Screen name="EditPropagation" component={EditPropagationScreen} />
        <Stack.Screen name="AddPlant" component={AddPlantScreen} />
        <Stack.Screen name="EditPlant" component={EditPlantScreen} />
        <Stack.Screen name="RootReveal" component={RootRevealScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
