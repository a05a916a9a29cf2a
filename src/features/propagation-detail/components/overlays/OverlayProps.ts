import type { Propagation } from '../../../../domain/propagation';

export interface OverlayProps {
  propagation: Propagation;
  onClose: () => void;
}
