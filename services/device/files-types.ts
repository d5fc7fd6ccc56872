export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export type Destination = 'share' | 'folder';
