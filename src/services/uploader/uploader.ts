export interface UploadRequest {
  url: string;
  fileUri: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (sentByteCount: number, totalByteCount: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface Uploader {
  /** Sends the file as the body of a PUT. Rejects on a network failure or abort, not on a status. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
}
