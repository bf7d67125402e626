import type {Unsubscribe} from '../service.types';

export interface NoticeTarget {
  kind: 'task' | 'damageReport';
  id: string;
  branchId: string;
  depotId: string;
}

export interface Notice {
  /** A notice replaces a shown or scheduled notice with the same `id`. */
  id: string;
  title: string;
  body: string;
  target: NoticeTarget;
}

export interface PushMessage {
  /** `received` comes from a remote sender; `opened` is a tap on a notice. */
  event: 'received' | 'opened';
  notice: Notice;
}

export interface PushGateway {
  /** Prepares delivery for the recipient that `token` identifies. */
  register(token: string): Promise<void>;
  /** Also delivers the tap that launched the app. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  showLocal(notice: Notice): Promise<void>;
  /** `deviceTimeMs` is on the device's clock and must be in the future. */
  scheduleLocal(notice: Notice, deviceTimeMs: number): Promise<void>;
  cancelLocal(noticeId: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
}
