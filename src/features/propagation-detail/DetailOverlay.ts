import type { PlantSummary } from '../../domain/plant';
import type { DatedNote, MethodChange, WaterLog } from '../../domain/propagationEvents';

/** The sheet or dialog that is open over the screen. */
export type DetailOverlay =
  | { kind: 'menu' | 'advance' | 'pastWaterChange' | 'move' | 'failure' | 'transfer' | 'deletion' }
  | { kind: 'undoEstablished'; plant: PlantSummary }
  | { kind: 'note'; note?: DatedNote }
  | { kind: 'noteMenu'; note: DatedNote }
  | { kind: 'waterLogMenu'; waterLog: WaterLog }
  | { kind: 'moveRemoval'; methodChange: MethodChange };

export type OpenOverlay = (overlay: DetailOverlay) => void;
