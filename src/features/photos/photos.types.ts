export interface PhotoSource {
  id: string;
  uri: string;
  thumbnailUri: string;
}

export type PhotoLoadStatus = 'ok' | 'loading' | 'offline' | 'failed' | 'empty';
