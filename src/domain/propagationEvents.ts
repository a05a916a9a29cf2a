import type { CalendarDate } from './calendarDate';
import type { Timestamp } from './localTime';
import type { Method, Stage } from './propagation';

interface PropagationEvent {
  id: string;
  propagationId: string;
  /** When the user recorded the event, which can be after the date that they entered. */
  at: Timestamp;
}

export interface StageEvent extends PropagationEvent {
  fromStage: Stage;
  toStage: Stage;
}

export interface WaterLog extends PropagationEvent {
  date: CalendarDate;
}

export interface MethodChange extends PropagationEvent {
  date: CalendarDate;
  fromMethod: Method;
  toMethod: Method;
}

export interface DatedNote extends PropagationEvent {
  date: CalendarDate;
  text: string;
}
