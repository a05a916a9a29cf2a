type PressListener = (propagationId: string) => void;

interface PressQueue {
  reportPress: PressListener;
  subscribe: (listener: PressListener) => () => void;
}

/** Holds the latest press until there is a listener, as on a cold start. */
export function createPressQueue(): PressQueue {
  let currentListener: PressListener | null = null;
  let queuedPropagationId: string | null = null;
  return {
    reportPress(propagationId) {
      if (currentListener) {
        currentListener(propagationId);
      } else {
        queuedPropagationId = propagationId;
      }
    },
    subscribe(listener) {
      currentListener = listener;
      if (queuedPropagationId !== null) {
        listener(queuedPropagationId);
        queuedPropagationId = null;
      }
      return () => {
        currentListener = null;
      };
    },
  };
}
