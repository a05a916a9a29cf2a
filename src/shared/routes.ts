import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { SpeciesIdentity } from '../domain/species';

export type TabParamList = {
  Home: undefined;
  Plants: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddPropagation: { parentPlantId?: string; templatePropagationId?: string } | undefined;
  EditPropagation: { propagationId: string };
  PropagationDetail: { propagationId: string };
  PhotoViewer: { propagationId: string; photoId: string };
  PhotoCompare: { propagationId: string };
  RootReveal: { propagationId: string };
  AddPlant: undefined;
  EditPlant: { plantId: string };
  PlantDetail: { plantId: string };
  AllSpeciesStats: undefined;
  SpeciesStats: SpeciesIdentity;
  Paywall: undefined;
  Export: undefined;
  Backup: { scrollsToCopies: boolean } | undefined;
  About: undefined;
  LegalText: { topic: 'privacy' | 'terms' | 'credits' };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

/** For a component inside a screen. A sheet or dialog is outside it, and takes callbacks instead. */
export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
