import type { LightActionRequest, LightActionResult } from '../domain/lightActions/lightAction';
import type { WidgetSnapshot } from '../domain/lightActions/widgetSnapshot';

/** Never rejects. The system can suspend the process as soon as the promise resolves. */
export type LightActionHandler = (request: LightActionRequest) => Promise<LightActionResult>;

/** The system's widgets and voice shortcuts. */
export interface LightActionHost {
  /** Call this while the entry file is evaluated. The request of a cold start waits until then. */
  setRequestHandler(handler: LightActionHandler): void;
  /** Stores `snapshot` outside the app's process, and redraws the widgets from it. */
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
