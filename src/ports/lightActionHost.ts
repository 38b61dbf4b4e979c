import type { LightActionRequest, LightActionResult } from '../domain/lightActions/lightAction';
import type { WidgetSnapshot } from '../domain/lightActions/widgetSnapshot';

/** Never rejects. The system can suspend the process as soon as the promise resolves. */
export type LightActionHandler = (request: LightActionRequest) => Promise<LightActionResult>;

/** The system's widgets and voice shortcuts. */
export interface LightActionHost {
  /** Requests that arrive before this call wait for it. */
  setRequestHandler(handler: LightActionHandler): void;
  /** Stores `snapshot` outside the app's process, and redraws the widgets from it. */
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
